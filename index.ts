import { createProductionServices } from '@/bootstrap/createProductionServices';
import { startApp } from '@/bootstrap/startApp';

startApp(createProductionServices());
