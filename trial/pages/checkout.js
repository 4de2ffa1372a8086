import escapeHtml from "escape-html";
import { formatMoney } from "#rules";
import { page } from "./layout.js";

const TITLE = "Trial checkout";

const DECLINED = `
	<p class="notice red" role="alert">This payment was declined. You can try again.</p>`;

const REMEMBERED = `
	<p class="hint">Your card will be remembered. To see a remembered card fail:</p>
	<button class="quiet" name="outcome" value="approve_once">
		Use a card that works only once
	</button>`;

export const checkoutPage = ({ amount, currency, status, remember }) =>
	page(
		TITLE,
		`<p class="notice amber"><strong>${TITLE}.</strong> No money is taken.</p>
		<section class="card">
			<h1 class="label">Roadside assistance</h1>
			<p class="amount">${escapeHtml(formatMoney(amount, currency, "en"))}</p>
			<p class="hint">A real checkout asks for a card here. Choose the bank's answer.</p>
		</section>
		${status === "failed" ? DECLINED : ""}
		<form method="post">
			<button name="outcome" value="approve">Approve</button>
			<button class="outline" name="outcome" value="decline">Decline</button>
			${remember ? REMEMBERED : ""}
		</form>`,
	);

export const noticePage = message =>
	page(TITLE, `<h1>${TITLE}</h1><p class="notice red">${escapeHtml(message)}</p>`);
