/** The US service wraps its text at 58 to 69 characters. Canada's is not wrapped, and has longer lines. */
const NARROWEST_WRAP = 58;
const WIDEST_WRAP = 80;

/** "* WHAT...", "- Flood stage", ".TONIGHT..." or "HAZARD...". */
const LIST_ITEM = /^(?:[*•-] |\.[A-Z]|[A-Z]{5,}\.\.\.)/;
const TABLE_ROW = /[^\s.] {3,}\S/;

/** Whether the break between two lines is there only because the next word did not fit. */
function wraps(line: string, next: string): boolean {
  if (LIST_ITEM.test(next) || TABLE_ROW.test(line) || TABLE_ROW.test(next)) return false;
  const [word = ''] = next.split(' ');
  return line.length + 1 + word.length > NARROWEST_WRAP || /[a-z,]\n[a-z\d]/.test(`${line}\n${word}`);
}

/** An agency's words as paragraphs that flow at any width. Lists keep their lines, and only white space changes. */
export function paragraphsOf(text: string): string[] {
  const lines = text.split('\n').map((line) => line.trim());
  const wrapped = lines.every((line) => line.lastIndexOf(' ') <= WIDEST_WRAP);
  return lines
    .map((line, index) => {
      const next = lines[index + 1];
      if (!wrapped || !line || !next || !wraps(line, next)) return `${line}\n`;
      return /\w-$/.test(line) ? line : `${line} `;
    })
    .join('')
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.trim())
    .filter(Boolean);
}
