import fc from 'fast-check';
import { expect, test } from 'vitest';
import { orderIdOnTicket, ticketCode } from './tickets';

test('a ticket gives its order back, whatever the address, Caps Lock or keyboard layout', () => {
  fc.assert(
    fc.property(fc.webUrl(), fc.uuid(), (address, orderId) => {
      const code = ticketCode(address, orderId);
      const onGermanKeyboard = code.replaceAll('-', 'ß').replaceAll('/', '-');
      for (const typed of [code, `${code.toUpperCase()}\r`, onGermanKeyboard])
        expect(orderIdOnTicket(typed)).toBe(orderId);
    }),
  );
});

test.each(['1042', '#1042', 'https://lab.example/orders/1042', ''])('"%s" is no ticket', (code) => {
  expect(orderIdOnTicket(code)).toBeUndefined();
});
