import { Card } from "./Card";
import { Icon } from "./Icon";
import { Summary } from "./Summary";

/** A card to tap in a list. It takes `Summary`'s props; `end` defaults to a chevron. */
export const ChoiceRow = ({
	icon,
	tone,
	size = 52,
	title,
	subtitle,
	end,
	children,
	...card
}) => (
	<Card {...card}>
		<Summary
			{...{ icon, tone, size, title, subtitle }}
			end={end === undefined ? <Icon name="forward" tone="muted" size={18} /> : end}
		>
			{children}
		</Summary>
	</Card>
);
