import { deviceStorage } from '../storage/deviceStorage';
import { createDelivery } from './delivery';
import { push } from './push';

export const deviceReminders = createDelivery(push, deviceStorage);
