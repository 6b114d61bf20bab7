import { createFakeAdapters } from '@ironweek/test/fakes/fake-adapters';
import { requestConfirmation } from '../common/confirmation';
import { offerExactAlarms } from './exact-alarm-offer';

jest.mock('../common/confirmation', () => ({ requestConfirmation: jest.fn(async () => true) }));

it('offers the setting once, and only while exact alarms are denied', async () => {
  const { notifications } = createFakeAdapters();
  const openSettings = jest.spyOn(notifications, 'openExactAlarmSettings');
  await offerExactAlarms(notifications);
  expect(requestConfirmation).not.toHaveBeenCalled();

  jest.spyOn(notifications, 'canScheduleExactAlarms').mockResolvedValue(false);
  await offerExactAlarms(notifications);
  await offerExactAlarms(notifications);

  expect(requestConfirmation).toHaveBeenCalledTimes(1);
  expect(openSettings).toHaveBeenCalledTimes(1);
});
