/** What a ticket's QR code holds: the order's address, which any phone's camera can open. */
export const ticketCode = (publicUrl: string, orderId: string): string =>
  `${publicUrl}/orders/${orderId}`;

// A desk scanner set to another keyboard layout types other signs for "/" and "-".
const codeEnding = /orders.([\da-f]{8}).([\da-f]{4}).([\da-f]{4}).([\da-f]{4}).([\da-f]{12})$/;

/** The id, unlike the number, is no other lab's. It outlasts a change of the server's address. */
export function orderIdOnTicket(code: string): string | undefined {
  return codeEnding.exec(code.trim().toLowerCase())?.slice(1).join('-');
}
