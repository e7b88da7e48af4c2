import { createProductionServices } from '@/bootstrap/createProductionServices';
import { startApp } from '@/bootstrap/startApp';

import { createDevBilling } from './billing';
import { createDevNotifier } from './notifier';

startApp({
  ...createProductionServices(),
  billing: createDevBilling('owned'),
  notifier: createDevNotifier(),
});
