# Words that point to this rubric. docs/taxonomy.md describes the pattern syntax.
rubric: health
strong: [
  # Ukrainian and Russian
  здоров'*, МОЗ, Минздрав*, ВООЗ, ВОЗ, НСЗУ, медицин*, медичн*, лікар~, врач~, пацієнт*, хвороб*, захворюв*,
  заболева*, болезн*, лікуван*, лікуват*, лечени*, лечит*, ліки, ліків, лекарств*, препарат*, аптек*, фарм*, вакцин*,
  щеплен*, прививк*, вірус*, коронавірус*, ковід*, грип, грипу, грипп*, ГРВІ, ОРВИ, інфекці*, епідемі*, пандемі*,
  кір, кору, туберкульоз*, туберкулез*, гепатит*, ВІЛ, ВИЧ, Ебол*, рак, раку, раком, рака, онко*, пухлин*, опухол*,
  діабет*, інсульт*, інфаркт*, деменці*, Альцгеймер*, Паркінсон*, депресі*, депресси*, ожирін*, ожирен*, холестерин*,
  гіпертоні*, артеріальн*, серцев*, сердечно, кардіо*, імун*, иммун*, вітамін*, симптом*, діагно*, терапі*, хірург*,
  трансплант*, антибіотик*, кишків*, кишечн*, кишков*, печінк*, нирк~, нирок, дієтолог*, алергі*, аллерги*, безсонн*,
  бессонниц*, довголітт*, долголети*, метабол*, гормон*,
  # English
  health*, WHO, medic*, doctor~, patient~, disease~, illness*, treatment~, pharma*, vaccin*, virus*, coronavirus,
  COVID, Covid, flu, influenza, infection~, epidemic~, pandemic~, measles, tuberculosis, hepatitis, HIV, Ebola,
  cancer~, tumor~, tumour~, diabetes, stroke, heart attack~, dementia, Alzheimer, depression, obesity, cholesterol,
  blood pressure, cardio*, immune, vitamin~, symptom~, diagnos*, therapy, surgery, surgeon~, transplant*,
  antibiotic~, allerg*, insomnia, longevity, hormone~,
]
weak: [
  # Ukrainian and Russian
  організм*, мозок, мозк~, мозг~, серц~, сердц~, кров~, судин~, сосуд~, м'яз*, мышц*, суглоб*, сустав*, кістк~,
  легень, шлунк*, желуд*, зуб~, шкір~, клітин*, клетк~, сон, сну, стрес*, психі*, психолог*, ментальн*, старін*,
  старени*, харчуван*, питани~, раціон~, дієт~, схудн*, похуд*, ваги, вагу, калорі*, білк~, корисн*, полезн*,
  шкідлив*, вредн*, ризик~, вживан*, употреблен*, алкогол*, курін*, курени*, вагітн*, беременн*, лікарн*, больниц*,
  клінік*, клінічн*, медик*, реабілітаці*, донор*, біль, болю, запален*, воспален*, тренуван*, вправ~,
  # English
  brain, heart, blood, muscle~, liver, kidney~, lung~, gut, sleep, stress, mental, aging, ageing, diet*, nutrition*,
  weight loss, calorie~, protein~, alcohol, smoking, pregnan*, hospital~, clinic*, drug~, rehabilitation, outbreak~,
  pain, exercise~,
]
