export const FEE_NOTIFICATION_TYPES = {
  fee_due: {
    group: "fees",
    resources: ["fees"],
    en: ["Fee due", "{label} · {amountPaise}"],
    hi: ["फ़ीस बाकी है", "{label} · {amountPaise}"],
  },
  fee_paid: {
    group: "fees",
    resources: ["fees"],
    en: ["Fee paid", "{label} · {amountPaise}"],
    hi: ["फ़ीस जमा हो गई", "{label} · {amountPaise}"],
  },
};
