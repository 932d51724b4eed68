// Input limits. The server enforces them and the app's forms check them first.

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const LIMITS = Object.freeze({
  jsonBodyBytes: MEGABYTE,
  socketFrameBytes: 32 * KILOBYTE,
  studentFramesPerSecond: 20,
  teacherFramesPerSecond: 200,
  socketsPerUser: 5,
  defaultPageSize: 50,
  maxPageSize: 200,

  uploadBytes: 20 * MEGABYTE,
  familyUploadBytesPerDay: 300 * MEGABYTE,
  staffUploadBytesPerDay: 5 * 1024 * MEGABYTE,
  filesPerSubmission: 5,
  imagePixelCount: 50_000_000,
  imageLongEdgePixels: 1600,
  imageQuality: 0.8,

  importFileBytes: 5 * MEGABYTE,
  importUnpackedBytes: 50 * MEGABYTE,
  importRowCount: 10_000,

  nameLength: 100,
  titleLength: 150,
  subjectLength: 60,
  emailLength: 254,
  minPasswordLength: 8,
  maxPasswordLength: 200,
  signInCodeLength: 6,
  passwordResetCodeLength: 8,
  handTextLength: 200,
  handReplyLength: 2000,
  handsPerReply: 100,
  pollOptionLength: 100,
  doubtTextLength: 1000,
  chatMessageLength: 4000,

  sessionDurationMin: 12 * 60,
  subjectsPerCourse: 50,
  teachersPerBatch: 100,
  studentsPerBatch: 5000,
  questionsPerTest: 300,
  minOptionsPerQuestion: 2,
  maxOptionsPerQuestion: 10,
  formulaLength: 1000,
  formulasPerTest: 1000,
});
