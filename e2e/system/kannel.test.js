import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { sendSms } from "../../backend/gateways/sms.js";
import { SMS_CASES } from "../../trial/test/smsCases.js";
import { pointGatewaysAt } from "../../trial/test/support.js";
import { startKannel } from "../support/kannel.js";
import { eventually } from "../support/processes.js";

let kannel;
before(async () => (kannel = await startKannel()));
after(() => kannel?.stop());

for (const [index, { name, sent, shown }] of SMS_CASES.entries()) {
	test(`Kannel delivers ${name}`, async () => {
		pointGatewaysAt(kannel.env);
		const to = `+12025550${100 + index}`;
		await sendSms({ to, text: sent });
		const delivered = await eventually("the carrier", () =>
			kannel.delivered().find(message => message.to === to),
		);
		assert.deepEqual(delivered, { from: "Roadside", to, text: shown });
	});
}

test("Kannel's refusal of a wrong password is final", async () => {
	pointGatewaysAt({ ...kannel.env, SMS_PASSWORD: "wrong" });
	await assert.rejects(sendSms({ to: "+12025550199", text: "Hello" }), {
		message: "The SMS gateway answered 403",
		retryable: false,
	});
});
