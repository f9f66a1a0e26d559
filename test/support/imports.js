import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

import { formOf } from './caller.js';

export const csvOf = (rows, options) => Buffer.from(Papa.unparse(rows, options));

/** Each argument is the rows of one sheet. */
export const workbookOf = (...sheets) =>
  writeExcelFile(
    sheets.map((data, index) => ({ data, sheet: `Sheet${index + 1}`, dateFormat: 'mm/dd/yyyy' })),
  ).toBuffer();

/** `sheet` is a file's bytes or text, or its rows. */
export const importSheet = (admin, kind, sheet, fields) =>
  admin.post(
    `/admin/import/${kind}`,
    formOf({ ...fields, file: Array.isArray(sheet) ? csvOf(sheet) : Buffer.from(sheet) }),
  );

const MADE_UP = {
  properties: (id) => ({ 项目编码: id, 项目名称: `云栖澜庭${id}期` }),
  staff: (id, code, number) => ({
    账号: id,
    姓名: `员工${id}`,
    手机号: String(13_500_000_000 + number),
    角色: '一线员工',
    工种: '保洁、绿化',
    项目: code,
  }),
  equipment: (id, code) => ({
    项目: code,
    设备名称: `水泵${id}`,
    型号: 'XBD 6/30',
    位置: '地下二层泵房',
  }),
};

/** Headings and `count` rows, numbered on `from`, for the property with this `code`. */
export function manyRows(kind, count, { code, from = 0 } = {}) {
  const records = Array.from({ length: count }, (_, index) =>
    MADE_UP[kind](`N${from + index}`, code, from + index),
  );
  return [Object.keys(records[0]), ...records.map(Object.values)];
}
