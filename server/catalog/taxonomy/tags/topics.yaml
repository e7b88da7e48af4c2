- key: energy
  labels: {uk: Енергетика, en: Energy, ru: Энергетика}
  match: [енергети*]
