import { daysAfter } from '@pontiva/domain/calendar';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { lateOrder } from '../../../../e2e/support/routes';
import { become, launchAt, pickDay, read, sees, settle, tap, type } from '../phone/gestures';
import { serverUrl } from '../phone/network';

test('an order is taken with the pickers, and moved', async () => {
  await become('Admin');
  const [patientRef, dueDate] = [
    `PT-${Platform.OS}`,
    daysAfter((await read('/dashboard')).today, 90),
  ];
  launchAt('/orders/new');
  await sees('Create order');
  await settle();
  await tap(/^Client: Choose$/);
  await tap(/^Cedar Implant Centre/);
  await type('Patient reference', patientRef);
  await tap(/^Service: Choose$/);
  await tap(/^Bridge/);
  await tap(/^Tooth 14,/);
  await tap(/^Due date:/);
  await pickDay(dueDate);
  await tap('Create order');
  await tap('Move to Model');
  await sees('Move to Design');

  const [{ id }] = (await read(`/orders?q=${patientRef}`)).items;
  await waitFor(async () =>
    expect(await read(`/orders/${id}`)).toMatchObject({
      clientName: 'Cedar Implant Centre',
      stageName: 'Model',
      dueDate,
      lines: [{ serviceName: 'Bridge', teeth: [14] }],
    }),
  );
});

test("the camera opens a ticket's order", async () => {
  await become('Technician');
  const address = await lateOrder()(read);
  launchAt('/read-ticket');
  const camera = await waitFor(() => screen.UNSAFE_getByType('CameraView'));
  fireEvent(camera, 'barcodeScanned', { data: serverUrl + address });
  await sees(/next firing/);
});
