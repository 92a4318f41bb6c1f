import { sendConfirmationMail } from "../controllers/checkout/confirmationMail.ts";
import { refundCancelledEvent } from "../controllers/checkout/eventCancellation.ts";
import { expireReservations, reconcileCheckouts } from "../controllers/checkout/reconciliation.ts";
import { retryDueRefunds, sendRefundBatch } from "../controllers/checkout/refunds.ts";
import type { PeriodicJob, QueuedJobs } from "./definition.ts";

export const checkoutQueuedJobs = {
  refundCancelledEvent,
  sendConfirmationMail,
  sendRefundBatch,
} satisfies QueuedJobs;

export const checkoutPeriodicJobs: PeriodicJob[] = [
  { intervalSeconds: 2, run: expireReservations },
  { intervalSeconds: 5, run: reconcileCheckouts },
  { intervalSeconds: 15, run: retryDueRefunds },
];
