import { env } from "node:process";

/** A `PAYMENT_GATEWAY_MODULE` that forwards each call to the test's fake, over HTTP as a real one would. */
export default function createGateway() {
  async function callMethod(name, parameter) {
    const response = await globalThis.fetch(`${env.GATEWAY_URL}/${name}`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ parameter }),
    });
    if (!response.ok) throw new Error(`${name} answered ${response.status}`);
    return (await response.json()).result;
  }
  const names = ["createPayment", "getCapturedAmount", "refundPayment", "verifyWebhook"];
  return Object.fromEntries(
    names.map((name) => [name, (parameter) => callMethod(name, parameter)]),
  );
}
