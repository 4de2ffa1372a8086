import { Link } from "react-router";
import { t } from "../locales/index.js";
import { Detail } from "./Card.jsx";

/** A name, which links to `to` if given, over a phone number to call. */
export const Contact = ({ name, phone, to }) => (
	<>
		{to ? <Link to={to}>{name}</Link> : name}
		<Detail>
			<a href={`tel:${phone}`}>{phone}</a>
		</Detail>
	</>
);

/** A request's two parties, for `Facts`. */
export const partyFacts = ({ customer, provider }) => ({
	[t("request.customer")]: <Contact name={customer.fullName} phone={customer.phone} />,
	[t("request.provider")]: (
		<Contact
			name={provider.businessName}
			phone={provider.phone}
			to={`/providers/${provider.id}`}
		/>
	),
});
