const job = (type, worker, location, description, result, more) => ({
  type,
  worker,
  location,
  description,
  result,
  ...more,
});

const resident = (customerName, customerUnit, more) => ({
  customerName,
  customerUnit,
  customerPhone: '138 0013 8000',
  ...more,
});

/** Made-up work. `worker` is an account, and `at` a property's code where it is not the first. */
// prettier-ignore
export const JOBS = {
  tap: job('customer', 'technician', '3栋1202 厨房', '水龙头关不严，一直漏水', '已更换阀芯，试水正常', resident('刘女士', '3-1202', { amountCents: 5000 })),
  drain: job('customer', 'technician', '6栋801 卫生间', '地漏返水，业主下午三点后在家', '已疏通，排水正常', resident('黄先生', '6-801', { amountCents: 8000 })),
  breaker: job('customer', 'electrician', '2栋1503', '家中频繁跳闸，有老人独自在家', '热水器插座受潮，已更换', resident('郑女士', '2-1503', { priority: 'urgent' })),
  heating: job('customer', 'technician', 'Tower 2, flat 1108', 'The bedroom radiator stays cold while the others are hot', 'Bled the radiator; it now heats evenly', resident('Ms Carter', '2-1108', { at: 'RG' })),
  pipe: job('equipment', 'technician', '地下二层 消防泵房', '2号消防泵出水法兰渗水，地面已有积水', '已更换密封垫，加压试验无渗漏', { priority: 'urgent' }),
  lift: job('equipment', 'technician', '5栋2单元 电梯', '电梯关门时有异响，12层最明显', '已调整门滑块并清理地坎'),
  lights: job('equipment', 'electrician', '地下车库 C区', 'C区12至18号车位上方有三盏灯不亮', '已更换灯管', { at: 'YQA' }),
  barrier: job('equipment', 'electrician', '东门车行道闸', '道闸抬杆缓慢，早高峰车辆排队', '已更换平衡弹簧', { at: 'YQB' }),
  lobby: job('cleaning', 'cleaner', '1栋大堂', '电梯口地面有积水，容易滑倒', '已拖干并放置防滑提示牌'),
  bins: job('cleaning', 'cleaner', '北门垃圾分类点', '厨余桶满溢，周边有异味', '已清运并冲洗地面'),
  stairs: job('quality', 'cleaner', '4栋楼梯间', '8至12层扶手积灰，转角有烟头', '已全部清洁', { priority: 'low' }),
  exit: job('security', 'guard', '7栋负一层 消防通道', '通道内堆放装修材料，挡住防火门', '已联系业主搬离'),
  bikes: job('security', 'guard', 'A座门厅', '有电动车停在门厅内充电', '已移至车棚并告知车主', { at: 'ZH', priority: 'urgent' }),
  branch: job('landscaping', 'gardener', '中心花园 儿童游乐区', '大风后有断枝挂在滑梯上方', '已锯除并清运'),
  hedge: job('landscaping', 'gardener', '南门主干道两侧', '绿篱过高，挡住转弯处视线', '已修剪至80厘米', { at: 'YQA', priority: 'low' }),
};
