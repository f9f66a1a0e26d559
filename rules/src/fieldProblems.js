const entry = (en, zh) => ({ en, zh });

/** What can be wrong with one field. Schemas name these as their error. */
export const FIELD_PROBLEMS = {
  required: entry('This is required.', '此项为必填。'),
  choose: entry('Choose one.', '请选择一项。'),
  choose_some: entry('Choose at least one.', '请至少选择一项。'),
  malformed: entry('This is not valid.', '内容格式不正确。'),
  too_long: entry('Use at most {maximum} characters.', '最多 {maximum} 个字。'),
  too_short: entry('Use at least {minimum} characters.', '至少 {minimum} 个字。'),
  too_many_items: entry('At most {maximum} are allowed.', '最多 {maximum} 个。'),
  bad_character: entry('This holds a character that cannot be saved.', '含有无法保存的字符。'),
  taken: entry('This is already in use.', '已被使用，请换一个。'),
  unknown_record: entry('This does not belong to the property.', '所选内容不属于该项目。'),
  no_change: entry('Nothing has been changed.', '没有修改任何内容。'),
  property_fixed: entry('The property cannot be changed once saved.', '保存后不能更换项目。'),
  bad_time: entry('This is not a valid date or time.', '日期或时间不正确。'),
  reversed_range: entry('The end cannot be before the start.', '结束日期不能早于开始日期。'),
  bad_phone: entry('This is not a valid phone number.', '电话号码不正确。'),
  bad_code: entry('Use 1 to 12 letters and digits.', '请使用 1 至 12 位字母或数字。'),
  password_short: entry('Use at least {minimum} characters.', '密码至少 {minimum} 位。'),
  password_long: entry('This password is too long.', '密码过长。'),
  password_wrong: entry('This is not your current password.', '当前密码不正确。'),
  password_same: entry(
    'Choose a password other than the current one.',
    '新密码不能与当前密码相同。',
  ),
  photo_required: entry('Add at least one photo.', '请至少添加一张照片。'),
  not_image: entry('Use a JPEG, PNG or WebP image.', '请使用 JPEG、PNG 或 WebP 图片。'),
  not_document: entry(
    'Use a PDF, or a JPEG, PNG or WebP image.',
    '请使用 PDF 文件，或 JPEG、PNG、WebP 图片。',
  ),
  file_unusable: entry(
    'A file cannot be attached here. Remove it and add it again.',
    '有文件不能用在这里，请移除后重新添加。',
  ),
  not_on_route: entry('This item is not on the task’s route.', '该巡检项不在这条巡检路线上。'),
  items_required: entry('Add at least one item.', '请至少添加一个巡检项。'),
  manager_lowers: entry(
    'Once the work is done, only a manager can lower or remove the charge.',
    '完工后，只有项目经理能降价或免单。',
  ),
  amount_format: entry('Enter an amount such as 50 or 128.50.', '请输入金额，如 50 或 128.50。'),
  amount_comma: entry('Use a point for decimals, as in 12.50.', '小数请用小数点，如 12.50。'),
  amount_decimals: entry('Use at most two decimal places.', '最多两位小数。'),
  amount_too_small: entry('The amount must be at least ¥0.01.', '金额不能低于 ¥0.01。'),
  amount_too_big: entry('The amount cannot be over {ceiling}.', '金额不能超过 {ceiling}。'),
};
