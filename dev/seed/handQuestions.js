/** What students type with a raised hand; null is a hand with no text. */
export const HAND_QUESTIONS = [
  "Could you explain the last step again?",
  null,
  "मैम, दूसरे उदाहरण में माइनस का चिह्न क्यों आया?",
  "Will this derivation come in the board exam?",
  null,
  "I got a different answer for question 4 of the homework. Should I convert the units first, or only at the end?",
  "Can we use the other formula here?",
];
