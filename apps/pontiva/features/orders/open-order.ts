import { router } from 'expo-router';

export const openOrder = ({ id }: { id: string }): void => router.push(`/orders/${id}`);

/** In place of the order that is open, so that drawers do not pile up. */
export const switchToOrder = ({ id }: { id: string }): void => router.replace(`/orders/${id}`);

export const startNewOrder = (): void => router.push('/orders/new');

export const openOrderForm = ({ id }: { id: string }): void => router.push(`/orders/${id}/edit`);
