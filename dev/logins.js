// The test logins of the seeded school.

export const DEV_PASSWORD = "frontbench";

export const LOGINS = {
  student: { role: "student", name: "Aarav Sharma", phone: "+919000000001", email: "student@school.example" },
  classmate: { role: "student", name: "Diya Patel", phone: "+919000000002", email: "classmate@school.example" },
  newStudent: { role: "student", name: "Rohan Verma", phone: "+919000000003", email: "new@school.example" },
  parent: { role: "parent", name: "Sunita Sharma", phone: "+919000000004", email: "parent@school.example" },
  teacher: { role: "teacher", name: "Meera Iyer", phone: "+919000000005", email: "teacher@school.example" },
  secondTeacher: { role: "teacher", name: "Rajesh Nair", phone: "+919000000006", email: "teacher2@school.example" },
  mathsTeacher: { role: "teacher", name: "Smt Kiran Joshi", phone: "+919000000008", email: "maths@school.example" },
  admin: { role: "admin", name: "Lata Menon", phone: "+919000000007", email: "admin@school.example" },
};
