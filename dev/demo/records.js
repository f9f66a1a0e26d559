import { shiftDay, siteDay } from '@lanetend/rules';

import { addEquipment, decideContract, enterContract, makePdf } from '../../test/support/index.js';
import { pictureOf } from './pictures.js';

const EQUIPMENT = [
  ['YQ', '2号消防泵', 'XBD 8/30', '地下二层 消防泵房'],
  ['YQ', '生活水泵', 'CDL 32-60', '地下一层 水泵房'],
  ['YQ', '1号变压器', 'SCB 13-1250', '地下一层 配电房'],
  ['YQA', '柴油发电机', 'GF-500', '地下一层 发电机房'],
  ['ZH', '冷水机组', 'LSBLG 860', '地下二层 制冷机房'],
];

const CONTRACTS = [
  { at: 'YQ', title: '电梯年度维保合同', counterparty: '安行电梯服务有限公司', yuan: 186_000 },
  { at: 'YQA', title: '外墙清洗服务合同', counterparty: '明净高空清洁有限公司', yuan: 72_500 },
  {
    at: 'YQ',
    title: '生活垃圾清运合同',
    counterparty: '青禾环卫有限公司',
    yuan: 96_000,
    decided: true,
  },
];

const document = async (title, ...lines) => ({
  title: `${title}.pdf`,
  file: await makePdf([[title, ...lines]]),
});

/** Returns the equipment of the first property, which its inspection route visits. */
export async function addEquipmentRegister({ people, propertyIds }) {
  const added = [];
  const photo = { title: '安装位置.jpg', file: await pictureOf('equipment', { mended: true }) };
  for (const [at, name, model, location] of EQUIPMENT) {
    const manual = await document(
      `${name}保养手册`,
      `型号：${model}`,
      '每日：查看仪表读数，听有无异响。',
      '每月：紧固连接件，清洁表面。',
      '每年：由厂家全面检修。',
    );
    const fields = { name, model, location, documents: [manual, photo] };
    added.push(await addEquipment(people.admin, propertyIds[at], fields));
  }
  return added.filter(({ propertyId }) => propertyId === propertyIds.YQ);
}

export async function addContracts({ people: { admin, manager }, propertyIds }) {
  const startDate = shiftDay(siteDay(Date.now(), 0), 14);
  for (const { at, yuan, decided, ...terms } of CONTRACTS) {
    const contract = await enterContract(admin, manager, {
      ...terms,
      propertyId: propertyIds[at],
      amountCents: yuan * 100,
      startDate,
      endDate: shiftDay(startDate, 364),
      attachments: [await document(terms.title, `乙方：${terms.counterparty}`, '费用按季度支付。')],
    });
    if (decided) await decideContract(manager, contract, 'approve');
  }
}
