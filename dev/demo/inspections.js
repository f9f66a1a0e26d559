import { DAY, HOUR } from '@lanetend/rules';

import {
  addRoute,
  findingOrderBody,
  finishTask,
  recordResult,
  tasksOf,
} from '../../test/support/index.js';
import { uploadPicture } from './pictures.js';

const finding = (index, abnormalType, note, raisedAs) => ({ index, abnormalType, note, raisedAs });

/** `findings` are by how many days ago. One with `raisedAs`, its type in words, became an order. */
const dailyRoutes = ({ equipment, people }) => [
  {
    walker: people.technician,
    scene: 'equipment',
    name: '设备房日巡',
    items: [...equipment.map(({ id, name }) => ({ name, equipmentId: id })), '屋顶水箱', '集水井'],
    findings: {
      1: finding(1, 'leak', '阀门接口渗水', '渗漏'),
      4: finding(0, 'dirty', '地面有油污'),
      8: finding(3, 'leak', '管道保温层滴水'),
      11: finding(0, 'leak', '泵体填料处滴水'),
    },
    lateDay: 6,
  },
  {
    walker: people.guard,
    scene: 'security',
    name: '消防通道巡查',
    items: ['1栋消防通道', '地下车库防火门', '北门微型消防站'],
    findings: {
      2: finding(0, 'safety', '门口堆放杂物'),
      5: finding(1, 'damaged', '闭门器损坏'),
      9: finding(2, 'safety', '器材柜被纸箱挡住'),
    },
    missedDay: 1,
  },
];

async function planWalks(office, { walker, scene, findings, lateDay, missedDay, ...fields }) {
  const { calendar, days, people, propertyIds, server } = office;
  const route = await addRoute(people.admin, walker, { propertyId: propertyIds.YQ, ...fields });
  const picture = (mended) => uploadPicture(walker, route.propertyId, scene, { mended });
  const [sound, faulty] = [await picture(true), await picture(false)];

  async function walk(task, { index: faultyIndex, raisedAs, ...fault } = {}) {
    for (const index of task.items.keys()) {
      const result = index === faultyIndex ? { photoId: faulty, ...fault } : { photoId: sound };
      await recordResult(walker, task, index, result);
    }
    const done = await finishTask(walker, task);
    if (raisedAs) await walker.post('/orders', findingOrderBody(done, faultyIndex, raisedAs));
  }

  for (let day = days; day > 0; day -= 1) {
    if (day === missedDay) continue;
    let task;
    calendar.add(day * DAY, async () => {
      await server.runJobs();
      [task] = await tasksOf(walker, route);
    });
    calendar.add(day * DAY - (day === lateDay ? DAY + HOUR : 0), () => walk(task, findings[day]));
  }
}

/** Two daily routes with their past, and a weekly one that is first due today. */
export async function planInspections(office) {
  const { calendar, people, propertyIds, server } = office;
  for (const route of dailyRoutes(office)) await planWalks(office, route);
  calendar.add(0, () =>
    addRoute(people.admin, people.technician, {
      propertyId: propertyIds.YQA,
      name: '发电机房周检',
      frequency: 'weekly',
      weekday: new Date(server.clock.today()).getUTCDay() || 7,
      items: ['启动电池', '油箱油位', '空载试运行'],
    }),
  );
}
