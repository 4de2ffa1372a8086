import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
	Card,
	EmptyState,
	IconBox,
	PagedList,
	Screen,
	Section,
	Text,
} from "../../components";
import { formatMoney } from "../../locales/format";
import { useGetWalletInfiniteQuery } from "../../store/wallet";
import { space } from "../../theme";
import { WalletEntry } from "./wallet/WalletEntry";

export const WalletScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const query = useGetWalletInfiniteQuery();
	// Every page carries the server's sum of all entries, loaded or not.
	const wallet = query.currentData?.pages[0];

	const header = wallet && (
		<>
			<Card accessible testID="wallet-total" style={styles.total}>
				<IconBox icon="wallet" tone="green" />
				<Text variant="label" tone="muted" style={styles.label}>
					{t("provider.wallet.total")}
				</Text>
				<Text variant="hero" maxFontSizeMultiplier={1.3}>
					{formatMoney(wallet.total, wallet.currency)}
				</Text>
			</Card>
			<Section title={t("provider.wallet.entries")} />
		</>
	);

	return (
		<Screen
			scroll={false}
			title={t("provider.wallet.title")}
			subtitle={t("provider.wallet.subtitle")}
		>
			<PagedList
				query={query}
				header={header}
				renderItem={entry => (
					<WalletEntry
						entry={entry}
						currency={wallet.currency}
						onPress={() =>
							navigation.navigate("RequestDetail", { requestId: entry.requestId })
						}
					/>
				)}
				empty={
					<EmptyState
						icon="cash"
						tone="muted"
						title={t("provider.wallet.empty.title")}
						hint={t("provider.wallet.empty.hint")}
					/>
				}
			/>
		</Screen>
	);
};

const styles = StyleSheet.create({
	total: { alignItems: "center", gap: space.tight, paddingVertical: space.section },
	label: { marginTop: space.small },
});
