// The questions are model-written, in the style of JEE Main.

import { readDiagram } from "../diagrams.js";

const tex = String.raw;

const SPEED_CURVES = ["M40 30L200 110", "M40 30L120 110L200 30", "M40 110Q120 -40 200 110", "M40 60H200"];

function drawSpeedGraph(pathData) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="260" viewBox="0 0 240 130">
    <rect width="240" height="130" fill="white" />
    <path d="M40 10V110H215" fill="none" stroke="#0F172A" stroke-width="2" />
    <path d="${pathData}" fill="none" stroke="#2563EB" stroke-width="3" />
    <g font-family="sans-serif" font-size="16"><text x="22" y="22">v</text><text x="220" y="115">t</text></g>
  </svg>`;
}

function buildNumericKey(min, max = min) {
  return { kind: "numeric", options: [], correctRange: { min, max } };
}

async function buildPhysicsQuestions(uploadSvg) {
  const graphUrls = [];
  for (const pathData of SPEED_CURVES) {
    graphUrls.push(await uploadSvg(drawSpeedGraph(pathData)));
  }
  return [
    {
      topic: "Laws of motion",
      text: tex`The block slides down a rough incline with \(\mu = \frac{1}{2\sqrt{3}}\). Its acceleration is`,
      imageUrl: await uploadSvg(await readDiagram("incline.svg")),
      options: [tex`\(\frac{g}{2}\)`, tex`\(\frac{g}{4}\)`, tex`\(\frac{\sqrt{3}\,g}{2}\)`, "zero"],
      correct: [1],
      explanation: tex`\(a = g(\sin 30^\circ - \mu\cos 30^\circ) = g\left(\frac{1}{2} - \frac{1}{2\sqrt{3}}\cdot\frac{\sqrt{3}}{2}\right) = \frac{g}{4}\)`,
    },
    {
      topic: "Motion",
      text: tex`A ball is thrown straight up. Which graph shows its speed \(v\) against time \(t\)?`,
      options: ["", "", "", ""],
      optionImageUrls: graphUrls,
      correct: [1],
      explanation: tex`The speed is \(|u - gt|\): it falls to zero at the top, and then rises again.`,
      explanationImageUrl: graphUrls[1],
    },
    {
      topic: "Light",
      text: tex`An object is \(30\ \text{cm}\) in front of a concave mirror of focal length \(10\ \text{cm}\). Find the magnification \(m = -\frac{v}{u}\).`,
      ...buildNumericKey(-0.5),
      explanation: tex`\(\frac{1}{v} = \frac{1}{-10} - \frac{1}{-30}\) gives \(v = -15\ \text{cm}\), so \(m = -0.5\).`,
    },
    {
      topic: "Oscillations",
      text: tex`एक सरल लोलक की लंबाई \(l = 1\ \text{m}\) है। यदि \(g = 9.8\ \text{m/s}^2\) हो, तो उसका आवर्तकाल \(T = 2\pi\sqrt{\frac{l}{g}}\) सेकंड में ज्ञात कीजिए।`,
      ...buildNumericKey(2, 2.01),
      explanation: tex`\(T = 2\pi\sqrt{1/9.8} \approx 2.007\) सेकंड।`,
    },
  ];
}

const CHEMISTRY_QUESTIONS = [
  {
    topic: "Equilibrium",
    text: tex`For \(\ce{N2(g) + 3H2(g) <=> 2NH3(g)}\), the ratio \(\frac{K_p}{K_c}\) equals`,
    options: [tex`\((RT)^{-2}\)`, tex`\((RT)^{2}\)`, tex`\(RT\)`, tex`\(1\)`],
    correct: [0],
    explanation: tex`\(K_p = K_c(RT)^{\Delta n}\), and \(\Delta n = 2 - 4 = -2\).`,
  },
  {
    topic: "Redox reactions",
    text: tex`Find the coefficient \(x\) that balances \(\ce{2KMnO4 + $x$ HCl -> 2KCl + 2MnCl2 + 8H2O + 5Cl2}\)`,
    ...buildNumericKey(16),
    explanation: tex`The 8 molecules of \(\ce{H2O}\) hold 16 hydrogen atoms.`,
  },
  {
    topic: "Chemical bonding",
    text: tex`In which of these is the central atom \(sp^3\) hybridised?`,
    options: [tex`\(\ce{NH4+}\)`, tex`\(\ce{BF3}\)`, tex`\(\ce{SO4^2-}\)`, tex`\(\ce{CO3^2-}\)`],
    correct: [0, 2],
    explanation: tex`Nitrogen and sulphur each form four \(\sigma\) bonds.`,
  },
  {
    topic: "Mole concept",
    text: tex`In \(\ce{CaCO3 ->[\Delta] CaO + CO2 ^}\), how many grams of \(\ce{CO2}\) come from 20 g of \(\ce{CaCO3}\)?`,
    ...buildNumericKey(8.8),
    explanation: tex`\(\frac{20}{100} \times 44 = 8.8\) g.`,
  },
];

async function buildMathematicsQuestions(uploadSvg) {
  return [
    {
      topic: "Integration",
      text: tex`The value of \(\int_0^{\pi/2} \frac{\sin x}{\sin x + \cos x}\,dx\) is`,
      options: [tex`\(\frac{\pi}{2}\)`, tex`\(\frac{\pi}{3}\)`, tex`\(\frac{\pi}{4}\)`, tex`\(0\)`],
      correct: [2],
      explanation: tex`Replace \(x\) by \(\frac{\pi}{2} - x\) and add the two integrals: \(2I = \frac{\pi}{2}\).`,
    },
    {
      topic: "Matrices",
      text: tex`If \(A = \begin{bmatrix} 1 & 2 & 0 \\ 3 & 4 & 0 \\ 0 & 0 & 3 \end{bmatrix}\), find \(\det A\).`,
      ...buildNumericKey(-6),
      explanation: tex`\(\det A = 3(1 \times 4 - 2 \times 3) = -6\)`,
    },
    {
      topic: "Integration",
      text: tex`Find the area between \(y = x\) and \(y = x^2\), to two decimal places.`,
      imageUrl: await uploadSvg(await readDiagram("parabola.svg")),
      ...buildNumericKey(0.16, 0.17),
      explanation: tex`\(\int_0^1 (x - x^2)\,dx = \frac{1}{6}\)`,
    },
    {
      topic: "Limits",
      text: tex`\(\lim_{x \to 0} \frac{1 - \cos 2x}{x^2}\) equals`,
      options: [tex`\(0\)`, tex`\(\frac{1}{2}\)`, tex`\(1\)`, tex`\(2\)`],
      correct: [3],
      explanation: tex`\(1 - \cos 2x = 2\sin^2 x\), and \(\frac{\sin x}{x} \to 1\).`,
    },
  ];
}

/** `uploadSvg` resolves with the URL of an image. */
export async function buildMockQuestions(uploadSvg) {
  const questionsBySubject = {
    Physics: await buildPhysicsQuestions(uploadSvg),
    Chemistry: CHEMISTRY_QUESTIONS,
    Mathematics: await buildMathematicsQuestions(uploadSvg),
  };
  return Object.entries(questionsBySubject).flatMap(([subject, questions]) =>
    questions.map((question) => ({ ...question, subject, marks: 4, negative: 1 })),
  );
}
