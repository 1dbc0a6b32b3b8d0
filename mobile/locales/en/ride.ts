export const ride = {
  end: 'End',
  notification: { title: 'Ride in progress', body: 'Pedalane is guiding you along your route.' },
  voice: { language: 'en' },
};
