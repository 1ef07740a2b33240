import type { Tip } from '@catkin/core/tips';

export const TIP_TEXTS: Record<Tip, { title: string; reason: string }> = {
  limitExertion: {
    title: 'Exercise indoors',
    reason: 'Breathing hard draws in more of this air.',
  },
  avoidStorms: {
    title: 'Head in before a storm',
    reason: 'Its gusts can break pollen into finer pieces.',
  },
  avoidWind: { title: 'Stay out of the wind', reason: 'It lifts pollen and carries it far.' },
  closeWindows: { title: 'Keep windows shut', reason: 'In the car, set the air to recirculate.' },
  openWindows: { title: 'Air out your home', reason: 'Right now is a good time for it.' },
  rinseOff: { title: 'Rinse off before bed', reason: 'Pollen stays in hair and on skin.' },
  dryLaundryIndoors: { title: 'Dry laundry indoors', reason: 'Sheets on a line collect pollen.' },
  wearSunglasses: { title: 'Wear sunglasses', reason: 'They keep some pollen out of your eyes.' },
  washBedding: { title: 'Wash your bedding', reason: 'It holds pollen from earlier days.' },
};
