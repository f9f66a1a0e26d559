import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

const TWIN = '鹭洲望湖国际山水人文宜居社区三期南区（含沿街商铺、立体车库及社区用房）';

/** Made-up names that are hard to show or to find, by code. */
export const HARD_NAMES = {
  TWINA: `${TWIN}A地块`,
  TWINB: `${TWIN}B地块`,
  LONGZH: '青浦湖高新技术产业园区人才安居工程暨配套学校医院商业综合管理服务处'
    .repeat(4)
    .slice(0, 100),
  LONGEN: 'WESTMEADOWMEWS'.repeat(8).slice(0, 100),
  PROSE:
    'The Terraces at Marrowgate Quay, Stage III (South Blocks, Market Arcade and Basement Car Park)',
  WIDE: '云帆ＳＯＨＯ１号 Riverside Executive 酒店式公寓（２－９号楼）',
  PAIRS: '𠮷庆淼焱居🌸康养社区',
  READINGS: '重庆长乐朝晖大厦',
  UMLAUT: '绿旅花园',
  MARKUP: '<i>50%_庭院</i> & "西区" (2+2) \\ [南]',
  SAME1: '幸福巷',
  WWWWWWWWWWW2: '幸福巷',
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
