import { router } from 'expo-router';

export const openOrder = ({ id }: { id: string }): void => router.push(`/orders/${id}`);

export const startNewOrder = (): void => router.push('/orders/new');

export const openOrderForm = ({ id }: { id: string }): void => router.push(`/orders/${id}/edit`);
