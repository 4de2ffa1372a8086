import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { Icon, IconButton, Row, Text } from "../../../components";
import { radius, space, themedStyles } from "../../../theme";

const FRAME = { flex: 1, border: 0 };

/** A frame, since a browser blocks a window that opens after a call to the server. */
export const Checkout = ({ url, onClose }) => {
	const { t } = useTranslation();
	const styles = useStyles();

	// Only a page of our own origin has a document that can be read.
	const closeIfReturned = ({ target }) => {
		if (target.contentDocument?.location.pathname !== "/payment-return") return;
		// That page would go on to the phone app's link.
		target.contentWindow.stop();
		onClose(true);
	};

	return (
		<Modal
			transparent
			aria-label={t("payment.checkout")}
			onRequestClose={() => onClose(false)}
		>
			<View style={styles.scrim}>
				<View style={styles.sheet}>
					<Row gap={space.small} style={styles.bar}>
						<Icon name="lock" tone="muted" size={18} />
						<Text role="heading" variant="row" style={styles.title}>
							{t("payment.checkout")}
						</Text>
						<IconButton
							icon="close"
							label={t("payment.closeCheckout")}
							onPress={() => onClose(false)}
						/>
					</Row>
					<iframe
						src={url}
						title={t("payment.checkout")}
						allow="payment"
						sandbox="allow-forms allow-scripts allow-same-origin allow-popups"
						onLoad={closeIfReturned}
						style={FRAME}
					/>
				</View>
			</View>
		</Modal>
	);
};

const useStyles = themedStyles(({ colors }) => ({
	scrim: { flex: 1, alignItems: "center", paddingTop: 56, backgroundColor: colors.scrim },
	sheet: {
		flex: 1,
		width: "100%",
		maxWidth: 560,
		overflow: "hidden",
		borderTopLeftRadius: radius.sheet,
		borderTopRightRadius: radius.sheet,
		backgroundColor: colors.page,
	},
	bar: {
		padding: space.gap,
		paddingLeft: 20,
		borderBottomWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	title: { flex: 1 },
}));
