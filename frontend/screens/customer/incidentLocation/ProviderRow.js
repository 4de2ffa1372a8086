import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
	Card,
	Chip,
	IconBox,
	KIND_EMBLEMS,
	RatingMark,
	Row,
	spokenRating,
	STATUS_EMBLEMS,
	Text,
} from "../../../components";
import { formatDistance, formatMinutes, formatMoney } from "../../../locales/format";
import { space } from "../../../theme";
import { useNarrow } from "./useNarrow";

export const ProviderRow = memo(function ProviderRow({
	provider,
	nearest,
	cheapest,
	letdown,
	chosen,
	disabled,
	onPick,
	...rest
}) {
	const { t } = useTranslation();
	const { fontScale } = useWindowDimensions();
	const narrow = useNarrow();
	const facts = {
		name: provider.businessName,
		price: formatMoney(provider.price, provider.currency),
		kind: t(`common.providerKind.${provider.kind}`),
		distance: formatDistance(provider.distanceM),
		arrival: formatMinutes(provider.etaMinutes),
	};
	const tags = [
		letdown && { title: t(`search.tag.${letdown}`), ...STATUS_EMBLEMS[letdown] },
		nearest && { title: t("search.tag.nearest"), icon: "navigate", tone: "blue" },
		cheapest && { title: t("search.tag.cheapest"), icon: "tag", tone: "green" },
	].filter(Boolean);
	const spoken = [
		t("search.row", facts),
		spokenRating(provider),
		...tags.map(tag => tag.title),
	];
	const ink = letdown || disabled ? "muted" : "text";

	return (
		<Card
			aria-label={spoken.join(". ")}
			aria-current={chosen}
			accessibilityHint={t("search.rowHint")}
			chosen={chosen}
			disabled={disabled}
			onPress={() => onPick(provider)}
			style={styles.card}
			{...rest}
		>
			<Row>
				{!narrow && (
					<IconBox
						{...KIND_EMBLEMS[provider.kind]}
						{...(ink === "muted" && { tone: "muted" })}
					/>
				)}
				<View style={styles.words}>
					<Row wrap gap={0} style={styles.line}>
						<Text
							variant="row"
							tone={ink}
							style={[styles.name, { flexBasis: 110 * fontScale }]}
						>
							{facts.name}
						</Text>
						<Text variant="heading" tone={ink}>
							{facts.price}
						</Text>
					</Row>
					<Row wrap spread gap={0} style={styles.details}>
						<Text variant="small" tone="muted" style={styles.kind}>
							{facts.distance} · {facts.kind}
						</Text>
						<RatingMark {...provider} />
					</Row>
					<Row wrap gap={6} style={styles.chips}>
						<Chip icon="time" title={facts.arrival} />
						{tags.map(tag => (
							<Chip key={tag.title} {...tag} />
						))}
					</Row>
				</View>
			</Row>
		</Card>
	);
});

const styles = StyleSheet.create({
	card: { paddingVertical: space.gap, paddingLeft: space.gap, paddingRight: 14 },
	words: { flex: 1 },
	line: { columnGap: space.small, alignItems: "baseline" },
	details: { columnGap: space.small },
	name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
	kind: { flexShrink: 1 },
	chips: { marginTop: 6 },
});
