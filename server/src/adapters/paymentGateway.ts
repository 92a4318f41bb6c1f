export type PaymentGateway = object;

export const PAYMENT_GATEWAY_METHODS: (keyof PaymentGateway)[] = [];
