import Papa from 'papaparse';

/** A sheet's text must not reach the terminal as commands. */
const lines = (...texts) => texts.filter(Boolean).map(printable).join('\n');
const printable = (text) => text.replace(/\p{Cc}/gu, ' ');

const problemLine = ({ row, column, value, message }) =>
  `Row ${row}, column ${column}${value ? ` (“${value}”)` : ''}: ${message}`;

export const refusalText = ({ message, problems = [], problemCount }) =>
  lines(
    message,
    ...problems.map(problemLine),
    problemCount > problems.length &&
      `These are the first ${problems.length} of ${problemCount} problems.`,
  );

export const summaryOf = ({ added, updated, unchanged, ignoredColumns }) =>
  lines(
    `Imported: ${added} added, ${updated} updated, ${unchanged} unchanged.`,
    ignoredColumns.length > 0 && `Columns that were not used: ${ignoredColumns.join(', ')}`,
  );

/** Tabs keep the columns apart when it is pasted into a spreadsheet. */
export function passwordTable(passwords) {
  const fields = ['account', 'password', 'name'];
  const data = passwords.map((entry) => fields.map((field) => printable(entry[field])));
  const table = Papa.unparse(
    { fields, data },
    { delimiter: '\t', newline: '\n', escapeFormulae: true },
  );
  return `One-time passwords, shown only now:\n${table}`;
}
