import { DAY } from '@lanetend/rules';

import { addRoute, finishTask, recordResult, tasksOf } from '../../test/support/index.js';
import { uploadPicture } from './pictures.js';

const FINDINGS = [
  { abnormalType: 'leak', note: '阀门接口渗水' },
  { abnormalType: 'dirty', note: '地面有油污' },
  { abnormalType: 'safety', note: '门口堆放杂物' },
  { abnormalType: 'leak', note: '管道保温层滴水' },
  { abnormalType: 'damaged', note: '闭门器损坏' },
];

/** Two daily routes, walked on every past day but one. */
export async function planInspections({ calendar, days, equipment, people, propertyIds, server }) {
  const routes = [
    {
      walker: people.technician,
      scene: 'equipment',
      name: '设备房日巡',
      items: [
        ...equipment.map(({ id, name }) => ({ name, equipmentId: id })),
        '屋顶水箱',
        '集水井',
      ],
    },
    {
      walker: people.guard,
      scene: 'security',
      name: '消防通道巡查',
      items: ['1栋消防通道', '地下车库防火门', '北门微型消防站'],
      missedDay: 1,
    },
  ];
  let walks = 0;

  for (const { walker, scene, missedDay, ...fields } of routes) {
    const route = await addRoute(people.admin, walker, { propertyId: propertyIds.YQ, ...fields });
    const picture = (mended) => uploadPicture(walker, route.propertyId, scene, { mended });
    const [sound, faulty] = [await picture(true), await picture(false)];

    async function walk() {
      await server.runJobs();
      const [task] = await tasksOf(walker, route);
      walks += 1;
      for (const index of task.items.keys()) {
        const finding = walks % 3 === 0 && index === walks % 2 && FINDINGS[walks % FINDINGS.length];
        await recordResult(walker, task, index, { photoId: finding ? faulty : sound, ...finding });
      }
      await finishTask(walker, task);
    }
    for (let day = days; day > 0; day -= 1) {
      if (day !== missedDay) calendar.add(day * DAY, walk);
    }
  }
}
