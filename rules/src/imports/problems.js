import { FIELD_PROBLEMS } from '../fieldProblems.js';

/** What can be wrong with one cell of an imported sheet. */
export const CELL_PROBLEMS = {
  ...FIELD_PROBLEMS,
  empty_or_merged: {
    en: 'This is required. If cells are merged, unmerge them and fill in every row.',
    zh: '此项为必填。如果用了合并单元格，请取消合并后逐行填写。',
  },
  formula_error: {
    en: 'This is a formula’s error. Correct the formula or type the value.',
    zh: '这一格的公式出错了，请改正公式或直接填写内容。',
  },
  unknown_word: {
    en: '“{word}” is not one of: {known}.',
    zh: '无法识别“{word}”，可以填：{known}。',
  },
  unknown_property: {
    en: 'No property has the code or name “{word}”. Add or import it first.',
    zh: '没有编码或名称为“{word}”的项目，请先添加或导入该项目。',
  },
  foreign_property: {
    en: 'You do not work at “{word}”. Add it to your own account first.',
    zh: '你不在“{word}”项目，请先把它加到自己的账号下。',
  },
  namesake_properties: {
    en: 'Several properties are called “{word}”. Use the code.',
    zh: '有多个项目都叫“{word}”，请改填项目编码。',
  },
  repeated: { en: 'This repeats row {first}.', zh: '与第 {first} 行重复。' },
  held_by: {
    en: 'The account {account} already signs in with this.',
    zh: '已被账号 {account} 使用。',
  },
  keep_admin: {
    en: 'This account must keep the Administrator role.',
    zh: '这个账号必须保留管理员角色。',
  },
  rounded_number: {
    en: 'The spreadsheet has dropped digits of this number. Format the column as text and type it again.',
    zh: '表格软件省略了这个号码的部分数字，请把该列设为文本后重新填写。',
  },
  date_cell: {
    en: 'The spreadsheet has turned this into a date. Format the column as text and type it again.',
    zh: '表格软件把它变成了日期，请把该列设为文本后重新填写。',
  },
  stray_cell: {
    en: 'This has no heading above it. Put quotation marks around a value that holds a comma.',
    zh: '这一格没有对应的表头。内容里有英文逗号时，请用英文双引号括起来。',
  },
  open_quote: {
    en: 'A quotation mark here has no partner.',
    zh: '这里的英文双引号没有配对。',
  },
};
