const entry = (status, en, zh) => ({ status, en, zh });

/** Every error that the API returns, by code. `{name}` is filled from the refusal's values. */
export const REFUSALS = {
  invalid: entry(400, 'Some details are missing or not valid.', '填写的内容不完整或有误。'),
  unauthenticated: entry(401, 'Your sign-in has ended. Sign in again.', '登录已失效，请重新登录。'),
  bad_credentials: entry(401, 'The account or password is wrong.', '账号或密码不正确。'),
  forbidden: entry(403, 'You do not have permission to do this.', '你没有权限进行此操作。'),
  bad_setup_code: entry(
    403,
    'This setup link is wrong or has already been used.',
    '初始化链接不正确或已被使用。',
  ),
  password_change_required: entry(403, 'Change your password first.', '请先修改密码。'),
  not_found: entry(
    404,
    'This record does not exist, or is outside your properties.',
    '记录不存在，或不在你负责的项目内。',
  ),
  id_reused: entry(
    409,
    'This was already submitted with different content.',
    '这条记录已提交过，且内容与本次不同。',
  ),
  order_changed: entry(409, 'Someone else has changed this order.', '工单已被他人修改。'),
  cursor_expired: entry(
    410,
    'The data has been restored and must be loaded again.',
    '数据已从备份恢复，需要重新加载。',
  ),
  too_large: entry(413, 'This is too large. The limit is {limit}.', '内容过大，上限为 {limit}。'),
  photo_missing: entry(422, 'A photo has not been uploaded.', '有照片尚未上传。'),
  wrong_status: entry(
    422,
    'This cannot be done in the current status.',
    '当前状态下不能进行此操作。',
  ),
  unpaid: entry(
    422,
    'The order cannot be closed until it is paid.',
    '工单尚未收款，收款后才能关单。',
  ),
  bad_assignee: entry(
    422,
    'Choose another active member of this property’s field staff.',
    '请选择本项目其他在职的一线员工。',
  ),
  bad_approver: entry(
    422,
    'Choose an active manager of this property.',
    '请选择本项目在职的项目经理。',
  ),
  incomplete: entry(422, 'Every item needs a result and a photo.', '每个巡检项都要有结果和照片。'),
  already_decided: entry(
    422,
    'This contract has already been decided.',
    '该合同已审批，不能再更改。',
  ),
  duplicate: entry(422, 'This already exists.', '已存在相同的记录。'),
  last_admin: entry(
    422,
    'At least one active administrator must remain.',
    '至少要保留一名在职的管理员。',
  ),
  too_many_rows: entry(
    422,
    'There are more than {limit} rows. Narrow the filters.',
    '超过 {limit} 行，请缩小筛选范围。',
  ),
  sheet_too_large: entry(
    413,
    'This workbook holds too much. Copy just the rows to import into a new one.',
    '工作簿内容过多，请只把要导入的行复制到新的工作簿。',
  ),
  sheet_too_long: entry(
    413,
    'The file has more than {limit} rows. Split it into smaller files.',
    '文件超过 {limit} 行，请拆分后分次导入。',
  ),
  sheet_not_utf8: entry(
    422,
    'This file is not a workbook or UTF-8 text. Save it as xlsx or CSV UTF-8.',
    '文件不是工作簿，也不是 UTF-8 编码。请另存为 xlsx 或 CSV UTF-8 格式。',
  ),
  sheet_unreadable: entry(
    422,
    'This file is damaged, has a password or is in another format, such as xls. Save it as xlsx or CSV UTF-8.',
    '文件已损坏、设有密码，或是 xls 等其他格式。请另存为 xlsx 或 CSV UTF-8 格式。',
  ),
  sheet_no_headings: entry(
    422,
    'The file needs a row of headings with all of these: {headings}.',
    '没有找到完整的表头，需要有这几列：{headings}。',
  ),
  sheet_other_kind: entry(
    422,
    'These headings belong to another kind of import. Check whether the file holds properties, staff or equipment.',
    '表头与所选的导入内容不符，请确认文件里是项目、员工还是设备。',
  ),
  sheet_heading_twice: entry(
    422,
    'Two columns are headed “{heading}”. Rename or remove one.',
    '有两列的表头都是“{heading}”，请改名或删除其中一列。',
  ),
  sheet_several: entry(
    422,
    'Several sheets have rows to import: {sheets}. Put them on one sheet.',
    '有多个工作表都有可导入的内容：{sheets}。请合并到一个工作表。',
  ),
  sheet_empty: entry(422, 'There are no rows under the headings.', '表头下面没有内容。'),
  sheet_problems: entry(
    422,
    'Nothing was imported. Correct these in the file and import it again.',
    '本次没有导入任何内容。请在文件中改正以下问题后重新导入。',
  ),
  too_many: entry(
    429,
    'Too many attempts. Try again in {minutes} min.',
    '尝试次数过多，请 {minutes} 分钟后再试。',
  ),
  internal: entry(500, 'Something went wrong on the server. Try again.', '服务器出错了，请重试。'),
  unavailable: entry(
    503,
    'The server is busy. Try again in a moment.',
    '服务器暂时不可用，请稍后再试。',
  ),
  disk_full: entry(
    503,
    'The server has run out of storage. Tell your administrator.',
    '服务器存储空间已满，请联系管理员。',
  ),
  bank_not_configured: entry(
    503,
    'QR payment is not set up. A manager can record a payment made another way.',
    '尚未开通扫码收款，可由项目经理登记线下收款。',
  ),
  bank_unavailable: entry(
    503,
    'The bank is not responding. Try again in a moment.',
    '银行暂时没有响应，请稍后再试。',
  ),
};
