// The HTML that the phone prints to PDF, one page for each student. Every text passes through buildElement, which
// escapes it, because users type names, titles and remarks.

import { escapeHtml } from "@frontbench/shared/html.js";
import { colors } from "../../theme/index.js";
import {
  describeStudent,
  describeSubjects,
  describeTrend,
  formatPercent,
  formatRank,
  formatResultPercent,
  formatScore,
  formatTakenCount,
  getResultDate,
  NO_VALUE,
} from "../results/resultText.js";
import { describeRemarkAuthor, describeReportPeriod, listReportFigures } from "./reportFigures.js";

// Cells keep to one line, so that the number of rows bounds the height.
const STYLE_SHEET = `
  @page { margin: 10mm 12mm; }
  body { margin: 0; font: 11px/1.4 system-ui, sans-serif; color: ${colors.text}; }
  article + article { page-break-before: always; }
  header { display: flex; justify-content: space-between; gap: 24px; padding-bottom: 8px; margin-bottom: 10px;
    border-bottom: 3px solid ${colors.primary}; }
  header > :last-child { text-align: right; }
  h1, h2, h3, p { margin: 0; overflow-wrap: anywhere; }
  h1 { font-size: 20px; }
  h2 { margin: 12px 0 2px; font-size: 13px; color: ${colors.primary}; }
  h3 { font-size: 14px; line-height: 28px; }
  p, th { color: ${colors.textSecondary}; }
  blockquote { min-height: 32px; margin: 0; font-size: 12px; overflow-wrap: anywhere; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 2px 0 2px 6px; border-bottom: 1px solid ${colors.border}; text-align: right;
    overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  th:first-child, td:first-child { padding-left: 0; text-align: left; }
  .columns { display: flex; gap: 28px; }
  .columns > * { flex: 1; }
  .subjects tr > :first-child { width: 44%; }
  .school-life tr > :first-child { width: 66%; }
  .results tr > :first-child { width: 25%; }
  .results tr > :nth-child(2) { width: 21%; text-align: left; }
  .results tr > :nth-child(3), .results tr > :nth-child(6) { width: 12%; }
  .headline th, .headline td { padding: 0; border: 0; text-align: left; }
  .headline td { font-size: 20px; font-weight: 700; }`;

function buildElement(tagName, text) {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}

function buildTable(className, headings, rows) {
  const buildRow = (tagName, cells) => `<tr>${cells.map((cell) => buildElement(tagName, cell)).join("")}</tr>`;
  const headingRow = headings.length > 0 ? buildRow("th", headings) : "";
  return `<table class="${className}">${headingRow}${rows.map((row) => buildRow("td", row)).join("")}</table>`;
}

function buildSection(title, html) {
  return `<section>${buildElement("h2", title)}${html}</section>`;
}

function buildHeader(translator, report) {
  return `<header>
    <div>${buildElement("h1", report.studentName)}${buildElement("p", describeStudent(translator, report))}</div>
    <div>
      ${buildElement("h3", report.schoolName)}
      ${buildElement("p", `${translator.t("report.title")} · ${describeReportPeriod(translator, report)}`)}
    </div>
  </header>`;
}

function buildSubjectSection({ t }, subjectSummaries) {
  const headings = [t("performance.subject"), t("roles.student"), t("result.batchAverage")];
  const rows = subjectSummaries.map(({ subject, averagePercent, batchAveragePercent }) => [
    subject,
    formatPercent(averagePercent),
    formatPercent(batchAveragePercent),
  ]);
  return buildSection(t("result.bySubject"), buildTable("subjects", headings, rows));
}

function buildTopicSection(title, topics) {
  const texts = topics.map(({ topic, percent }) => `${topic} (${formatPercent(percent)})`);
  return topics.length === 0 ? "" : buildSection(title, buildElement("p", texts.join(", ")));
}

function buildResultSection(translator, { results, takenCount, missedCount }) {
  const headings = [
    "chart.test",
    "performance.subject",
    "report.date",
    "result.score",
    "report.percent",
    "result.batchAverage",
    "performance.rank",
  ].map((key) => translator.t(key));
  const rows = results.map((result) => [
    result.title,
    describeSubjects(translator, result),
    translator.formatDate(getResultDate(result)),
    formatScore(translator, result),
    formatResultPercent(translator, result),
    formatPercent(result.batchAveragePercent),
    formatRank(result),
  ]);
  const counts = { number: results.length, total: takenCount + missedCount };
  const title = translator.t(counts.number < counts.total ? "report.latestResults" : "performance.results", counts);
  return buildSection(title, buildTable("results", headings, rows));
}

/** Without a remark, it leaves room to write one by hand. */
function buildRemarkSection(translator, remark) {
  const author = remark.text === "" ? "" : buildElement("p", describeRemarkAuthor(translator, remark));
  return buildSection(translator.t("report.remark"), buildElement("blockquote", remark.text) + author);
}

function buildPage(translator, report) {
  const { t } = translator;
  const headline = buildTable(
    "headline",
    [t("performance.average"), t("performance.bestRank"), t("performance.testsTaken")],
    [[formatPercent(report.averagePercent), report.bestRank ?? NO_VALUE, formatTakenCount(report)]],
  );
  return `<article>
    ${buildHeader(translator, report)}
    ${headline}
    ${buildElement("p", describeTrend(translator, report.trend))}
    <div class="columns">
      ${buildSubjectSection(translator, report.subjectSummaries)}
      <div>
        ${buildSection(t("report.schoolLife"), buildTable("school-life", [], listReportFigures(translator, report)))}
        ${buildTopicSection(t("performance.weakestTopics"), report.weakestTopics)}
        ${buildTopicSection(t("performance.strongestTopics"), report.strongestTopics)}
      </div>
    </div>
    ${buildResultSection(translator, report)}
    ${buildRemarkSection(translator, report.remark)}
  </article>`;
}

export function buildReportHtml(translator, reports) {
  return `<!doctype html>
    <html lang="${translator.language}">
      <head><meta charset="utf-8"><style>${STYLE_SHEET}</style></head>
      <body>${reports.map((report) => buildPage(translator, report)).join("")}</body>
    </html>`;
}
