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
  fee_voided: {
    group: "fees",
    resources: ["fees"],
    en: ["Fee cancelled", "{label} · {amountPaise}. You do not need to pay it."],
    hi: ["फ़ीस रद्द हुई", "{label} · {amountPaise}। इसे जमा करने की ज़रूरत नहीं है।"],
  },
  fee_payment_reversed: {
    group: "fees",
    resources: ["fees"],
    en: ["Receipt cancelled", "{label} · {amountPaise} is due again."],
    hi: ["रसीद रद्द हुई", "{label} · {amountPaise} फिर से बकाया है।"],
  },
};
