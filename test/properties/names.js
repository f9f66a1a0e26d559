import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

/** Made-up names that are hard to show or to find, by code. */
export const HARD_NAMES = {
  TWINA: '云栖澜庭国际滨江生态智慧社区二期东区（含商业裙楼、地下车库及人防工程）A地块',
  TWINB: '云栖澜庭国际滨江生态智慧社区二期东区（含商业裙楼、地下车库及人防工程）B地块',
  LONGZH:
    '松江湾经济技术开发区临港先进制造产业园职工保障性租赁住房暨青年人才公寓综合配套项目第三期北侧组团一号楼至十八号楼及其附属幼儿园社区卫生服务站邻里商业中心地下停车库和中心景观花园联合物业管理服务处西门分',
  LONGEN:
    'WILLOWMEREWATERFRONTMEADOWSWILLOWMEREWATERFRONTMEADOWSWILLOWMEREWATERFRONTMEADOWSWILLOWMEREWATERFRON',
  PROSE:
    'The Residences at Willowmere Harbour, Phase II (North Towers, Retail Podium and Underground Parking)',
  WIDE: '星港ＳＯＨＯ１号 Lakeview International 服务式公寓（３－８号楼）',
  PAIRS: '𠮷祥犇鑫苑🌳亲子社区',
  READINGS: '重庆长乐朝晖大厦',
  UMLAUT: '绿旅花园',
  MARKUP: '<b>100%_花园</b> & "东区" (1+1) \\ [北]',
  SAME1: '和平里',
  SAME2: '和平里',
};

export const HARD_PROPERTIES = Object.entries(HARD_NAMES).map(([code, name]) => ({ code, name }));

const PLACES =
  '朝晖 长乐 重阳 望湖 绿洲 金穗 东篱 西岭 南浦 北辰 安澜 白鹭 翠微 枫桥 海棠 兰亭 梅溪 青禾 书香 云帆';
const KINDS = '花园 家园 大厦 公寓 新村 名都 雅苑 国际广场 SOHO 山水人文社区';
const PARTS = '一期 二期 2期 10期 东区 西区 A座 B座 3号院 （含沿街商铺及地下车库）';

/** 2,000 different names of the usual build. */
export const manyProperties = () =>
  PARTS.split(' ')
    .flatMap((part) => KINDS.split(' ').map((kind) => kind + part))
    .flatMap((ending) => PLACES.split(' ').map((place) => place + ending))
    .map((name, index) => ({ name, code: `P${index + 1}` }));

/** The rows of the CSV file that `PROPERTY_NAMES` names, if it is set. It has `code` and `name`. */
export function propertiesFromSetting() {
  const file = process.env.PROPERTY_NAMES;
  if (!file) return undefined;
  const { data } = Papa.parse(readFileSync(file, 'utf8'), { header: true, skipEmptyLines: true });
  return data.map(({ code, name }) => ({ code, name }));
}
