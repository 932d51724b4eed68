// The HTML that the phone prints to PDF. Every text passes through escapeHtml, because users type names and titles.

import { colors } from "../../theme/index.js";
import {
  describeFilter,
  describeTrend,
  formatMarks,
  formatPercent,
  formatRank,
  formatResultPercent,
  formatScore,
  formatTakenCount,
  NO_VALUE,
} from "../results/resultText.js";
import { getResultDate } from "./ResultRow.js";

const CHART = { left: 32, top: 8, width: 640, height: 140 };

const STYLE_SHEET = `
  @page { margin: 16mm; }
  body { font: 12px/1.5 system-ui, sans-serif; color: ${colors.text}; }
  h1 { margin: 0; font-size: 24px; }
  h2 { margin: 20px 0 6px; font-size: 14px; break-after: avoid; }
  p { margin: 2px 0; color: ${colors.textSecondary}; }
  header { margin-bottom: 12px; padding-bottom: 10px; border-bottom: 3px solid ${colors.primary}; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5px 6px; border-bottom: 1px solid ${colors.border}; text-align: right; }
  th { color: ${colors.textSecondary}; font-size: 11px; }
  th:first-child, td:first-child { width: 30%; padding-left: 0; text-align: left; }
  .figures th, .figures td { padding: 0; border: 0; text-align: left; }
  .figures td { font-size: 24px; font-weight: 700; }`;

function escapeHtml(text) {
  return String(text).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function buildElement(tagName, text) {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}

function buildTable(headings, rows) {
  const buildRow = (tagName, cells) => `<tr>${cells.map((cell) => buildElement(tagName, cell)).join("")}</tr>`;
  return `<table><thead>${buildRow("th", headings)}</thead>${rows.map((row) => buildRow("td", row)).join("")}</table>`;
}

function getChartY(percent) {
  return CHART.top + CHART.height * (1 - percent / 100);
}

/** A null in `percents` leaves a gap in the line. */
function buildSeries(percents, { color, dashArray, dotRadius }) {
  const getX = (index) => CHART.left + (CHART.width * (index + 0.5)) / percents.length;
  const points = percents.flatMap((percent, index) =>
    percent === null
      ? []
      : [{ x: getX(index), y: getChartY(percent), isConnected: index > 0 && percents[index - 1] !== null }],
  );
  const path = points.map(({ x, y, isConnected }) => `${isConnected ? "L" : "M"}${x} ${y}`).join("");
  const dots = points.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="${dotRadius}" fill="${color}"/>`).join("");
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="1.5" stroke-dasharray="${dashArray}"/>${dots}`;
}

function buildChart(results) {
  const rules = [0, 25, 50, 75, 100].map(
    (percent) => `<path d="M${CHART.left} ${getChartY(percent)}h${CHART.width}" stroke="${colors.border}"/>
      <text y="${getChartY(percent) + 4}" font-size="10" fill="${colors.textCaption}">${percent}</text>`,
  );
  const ownPercents = results.map((result) => result.percent);
  const batchPercents = results.map((result) => result.batchAveragePercent);
  return `<svg viewBox="0 0 ${CHART.left + CHART.width} ${CHART.height + 2 * CHART.top}">
    ${rules.join("")}
    ${buildSeries(batchPercents, { color: colors.textCaption, dashArray: "4 4", dotRadius: 1.5 })}
    ${buildSeries(ownPercents, { color: colors.primary, dashArray: "none", dotRadius: 3 })}
  </svg>`;
}

function buildTopicSection({ t }, title, topics) {
  const headings = ["report.topic", "performance.subject", "outcomes.right", "report.percent"].map((key) => t(key));
  const rows = topics.map(({ topic, subject, rightCount, questionCount, percent }) => [
    topic,
    subject,
    `${rightCount} / ${questionCount}`,
    formatPercent(percent),
  ]);
  return topics.length === 0 ? "" : buildElement("h2", title) + buildTable(headings, rows);
}

function buildResultTable(translator, results) {
  const headings = [
    "chart.test",
    "report.date",
    "result.score",
    "report.percent",
    "performance.rank",
    "result.batchAverage",
    "result.topScore",
  ].map((key) => translator.t(key));
  const rows = results.map((result) => [
    result.title,
    translator.formatDate(getResultDate(result)),
    formatScore(translator, result),
    formatResultPercent(translator, result),
    formatRank(result),
    formatMarks(translator, result.batchAverage),
    formatMarks(translator, result.topScore),
  ]);
  return buildTable(headings, rows);
}

/** `summary` is the response of GET /students/:id/performance for `filter`. */
export function buildProgressReport(translator, { summary, filter, currentTime }) {
  const { t, language, formatDate } = translator;
  const figures = buildTable(
    [t("performance.average"), t("performance.bestRank"), t("performance.testsTaken")],
    [[formatPercent(summary.averagePercent), summary.bestRank ?? NO_VALUE, formatTakenCount(summary)]],
  );
  return `<!doctype html>
    <html lang="${language}">
      <head><meta charset="utf-8"><style>${STYLE_SHEET}</style></head>
      <body>
        <header>
          ${buildElement("p", t("report.title", { date: formatDate(currentTime) }))}
          ${buildElement("h1", summary.studentName)}
          ${buildElement("p", describeFilter(translator, filter))}
        </header>
        <div class="figures">${figures}</div>
        ${buildElement("p", describeTrend(translator, summary.trend))}
        ${buildElement("h2", t("performance.trend"))}
        ${buildChart(summary.results)}
        ${buildElement("p", t("report.legend"))}
        ${buildTopicSection(translator, t("performance.weakestTopics"), summary.weakestTopics)}
        ${buildTopicSection(translator, t("performance.strongestTopics"), summary.strongestTopics)}
        ${buildElement("h2", t("performance.results"))}
        ${buildResultTable(translator, summary.results)}
      </body>
    </html>`;
}
