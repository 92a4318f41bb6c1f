import pg from "pg";

export interface FakePayment {
  paymentId: string;
  clientSecret: string;
  amount: number;
  description: string;
  returnUrl: string;
  capturedAmount: number;
  refundedAmount: number;
  idempotencyKeys: string[];
}

type PaymentChange = (payment: FakePayment) => FakePayment;

/** Where `FakePaymentGateway` keeps its payments. */
export interface PaymentLedger {
  insertPayment(payment: FakePayment): Promise<void>;
  findPayment(paymentId: string): Promise<FakePayment | undefined>;
  /** Applies `change` atomically. Rejects if the payment does not exist. */
  updatePayment(paymentId: string, change: PaymentChange): Promise<void>;
  listPayments(): Promise<FakePayment[]>;
}

export function requirePayment(payment: FakePayment | undefined, paymentId: string): FakePayment {
  if (!payment) throw new Error(`unknown paymentId=${paymentId}`);
  return payment;
}

export class MemoryPaymentLedger implements PaymentLedger {
  private readonly paymentsById = new Map<string, FakePayment>();

  async insertPayment(payment: FakePayment): Promise<void> {
    this.paymentsById.set(payment.paymentId, payment);
  }

  async findPayment(paymentId: string): Promise<FakePayment | undefined> {
    return this.paymentsById.get(paymentId);
  }

  async updatePayment(paymentId: string, change: PaymentChange): Promise<void> {
    const payment = requirePayment(this.paymentsById.get(paymentId), paymentId);
    this.paymentsById.set(paymentId, change(payment));
  }

  async listPayments(): Promise<FakePayment[]> {
    return [...this.paymentsById.values()];
  }

  clearPayments(): void {
    this.paymentsById.clear();
  }
}

/** Like a real processor's ledger, it outlives a server process and is shared by all of them. */
export class DatabasePaymentLedger implements PaymentLedger {
  private constructor(private readonly pool: pg.Pool) {}

  static async open(databaseUrl: string): Promise<DatabasePaymentLedger> {
    const pool = new pg.Pool({ connectionString: databaseUrl, max: 2 });
    // Without a listener, a dropped idle connection crashes the process.
    pool.on("error", () => {});
    await pool.query(`
      select pg_advisory_xact_lock(hashtext('fake_gateway'));
      create schema if not exists fake_gateway;
      create table if not exists fake_gateway.payments (
        id text primary key, sequence_number serial, payment jsonb not null)`);
    return new DatabasePaymentLedger(pool);
  }

  async insertPayment(payment: FakePayment): Promise<void> {
    await this.pool.query("insert into fake_gateway.payments (id, payment) values ($1, $2)", [
      payment.paymentId,
      payment,
    ]);
  }

  async findPayment(paymentId: string): Promise<FakePayment | undefined> {
    const { rows } = await this.pool.query<{ payment: FakePayment }>(
      "select payment from fake_gateway.payments where id = $1",
      [paymentId],
    );
    return rows[0]?.payment;
  }

  async updatePayment(paymentId: string, change: PaymentChange): Promise<void> {
    const payment = requirePayment(await this.findPayment(paymentId), paymentId);
    const { rowCount } = await this.pool.query(
      "update fake_gateway.payments set payment = $3 where id = $1 and payment = $2",
      [paymentId, payment, change(payment)],
    );
    if (rowCount === 0) await this.updatePayment(paymentId, change);
  }

  async listPayments(): Promise<FakePayment[]> {
    const { rows } = await this.pool.query<{ payment: FakePayment }>(
      "select payment from fake_gateway.payments order by sequence_number",
    );
    return rows.map((row) => row.payment);
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
