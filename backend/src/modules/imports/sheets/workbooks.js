import { IMPORT_COLUMNS } from '@lanetend/rules';
import writeExcelFile from 'write-excel-file/node';

const WORDS = {
  zh: {
    rows: '导入内容',
    guide: '填写说明',
    column: '列',
    optional: '选填',
    required: '必填',
    password: '初始密码',
  },
  en: {
    rows: 'Rows to import',
    guide: 'How to fill it in',
    column: 'Column',
    optional: 'Optional',
    required: 'Required',
    password: 'One-time password',
  },
};

const ROWS_READY_FOR_TYPING = 500;

/** A spreadsheet takes such a cell for no number, date or formula. */
const textCell = (value) => ({ type: String, format: '@', value });

const sheetOf = (sheet, headings, rows, widths = headings.map(() => 26)) => ({
  sheet,
  stickyRowsCount: 1,
  columns: widths.map((width) => ({ width })),
  data: [
    headings.map((value) => ({ value, fontWeight: 'bold' })),
    ...rows.map((row) => row.map(textCell)),
  ],
});

/** It has no example row, which would sooner or later be imported. */
export function writeTemplate({ kind, locale }) {
  const words = WORDS[locale];
  const columns = Object.values(IMPORT_COLUMNS[kind]);
  const headings = columns.map(({ heading }) => heading[locale]);
  const blanks = Array(ROWS_READY_FOR_TYPING).fill(headings.map(() => ''));
  const guides = columns.map(({ heading, optional, guide }) => [
    heading[locale],
    optional ? words.optional : words.required,
    guide[locale],
  ]);
  return writeExcelFile([
    sheetOf(words.rows, headings, blanks),
    sheetOf(words.guide, [words.column, '', words.guide], guides, [16, 12, 90]),
  ]).toBuffer();
}

export function writePasswords({ passwords, locale }) {
  const words = WORDS[locale];
  const { name, account, phone } = IMPORT_COLUMNS.staff;
  const headings = [
    ...[name, account, phone].map(({ heading }) => heading[locale]),
    words.password,
  ];
  const rows = passwords.map((each) => [each.name, each.account, each.phone, each.password]);
  return writeExcelFile([sheetOf(words.password, headings, rows)]).toBuffer();
}
