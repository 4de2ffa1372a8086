import { CASE_KINDS } from "@roadside/rules";
import { IoCheckmarkDoneOutline } from "react-icons/io5";
import { Link } from "react-router";
import { Facts } from "../components/Card.jsx";
import { CaseCard } from "../components/CaseCard.jsx";
import { Chip } from "../components/Chip.jsx";
import { partyFacts } from "../components/Contact.jsx";
import { ListPage } from "../components/ListPage.jsx";
import { RefundButton } from "../components/RefundButton.jsx";
import { formatMoney, formatRequestName } from "../locales/format.js";
import { t } from "../locales/index.js";

const QueuedCase = ({ entry, entry: { request } }) => (
	<CaseCard
		entry={entry}
		title={<Link to={`/requests/${request.id}`}>{formatRequestName(request)}</Link>}
		action={<RefundButton request={request} />}
	>
		<Facts
			across
			facts={{
				...partyFacts(request),
				[t("request.price")]: formatMoney(request.price, request.currency),
				[t("list.status")]: <Chip state={request.status} />,
			}}
		/>
	</CaseCard>
);

export const CasesPage = () => (
	<ListPage
		name="cases"
		emptyIcon={IoCheckmarkDoneOutline}
		choice={{ name: "kind", label: t("cases.kind"), states: CASE_KINDS }}
	>
		{entries => entries.map(entry => <QueuedCase key={entry.id} entry={entry} />)}
	</ListPage>
);
