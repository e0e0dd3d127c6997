/** Three crowns and a night guard, whose routes share only their first stage, and a user of its clinic. */
export async function addMixedOrder(lab) {
  const client = await lab.addClient({ clinicName: 'Riverside Dental' });
  const crown = await lab.addService({ name: 'Zirconia crown', price: '128.45' });
  const guard = await lab.addService({
    name: 'Night guard',
    price: '90.00',
    stages: ['Model', 'Polish'],
  });
  const order = await lab.addOrder({
    client,
    patientRef: 'SC-3310',
    dentist: 'Dr Okafor',
    lines: [
      { serviceId: crown.id, qty: 3, teeth: [14, 15, 16], shade: 'A2' },
      { serviceId: guard.id, qty: 1 },
    ],
  });
  return { order, client, crown, guard, dentist: await lab.addMember('client', client) };
}
