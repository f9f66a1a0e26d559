export default {
  zh: {
    storage: '保存失败，手机存储空间可能已满。请清理后重试。',
    photo_unreadable: '有一张照片在本机上已无法读取，请换一张再提交。',
    not_a_photo: '无法读取这张照片，请换一张。',
    camera_denied: '拍照需要相机权限。',
    camera_failed: '相机无法打开，可能正被其他应用使用。',
    camera_insecure: '浏览器只允许 HTTPS 网页使用相机。请改用手机应用，或请管理员开启 HTTPS。',
    bad_address: '请输入服务器地址，如 lanetend.example.com。',
    plain_http: '连不上这个地址。手机通常只允许 HTTPS，请向管理员索取 https:// 开头的地址。',
    drafts_waiting: '还有未提交的记录。',
    already_sent: '这条记录可能已送达，不能再直接修改。请在工单里补充备注。',
    property_fixed: '这张工单不能再更换项目。',
    stopped_on_the_way: '网络设备拒绝了这条记录（代码 %{status}），请告知管理员。',
    too_large_on_the_way: '网络设备认为照片过大，拒绝了上传，请告知管理员。',
  },
  en: {
    storage: 'This could not be saved. The phone’s storage may be full: free some and try again.',
    photo_unreadable: 'A photo can no longer be read on this phone. Replace it and submit again.',
    not_a_photo: 'This photo cannot be read. Choose another.',
    camera_denied: 'Taking a photo needs permission to use the camera.',
    camera_failed: 'The camera did not open. Another app may be using it.',
    camera_insecure:
      'A browser lets only HTTPS pages use the camera. Use the phone app, or ask your administrator to set up HTTPS.',
    bad_address: 'Enter the server’s address, such as lanetend.example.com.',
    plain_http:
      'This address cannot be reached. Most phones allow only HTTPS: ask your administrator for an https:// address.',
    drafts_waiting: 'Some drafts have not been submitted.',
    already_sent:
      'The office may already have this, so it cannot be changed. Add a comment to the order instead.',
    property_fixed: 'This order can no longer move to another property.',
    stopped_on_the_way: 'The network turned this away (code %{status}). Tell your administrator.',
    too_large_on_the_way: 'The network turned a photo away as too large. Tell your administrator.',
  },
};
