import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

/** The label above a control, and its error or else its hint below. */
export const Field = ({ label, hint, error, messageId, style, children }) => (
	<View style={[styles.field, style]}>
		<Text variant="label" tone="muted">
			{label}
		</Text>
		{children}
		{error ? (
			<Row gap={6} style={styles.error}>
				<Icon name="alert" tone="red" size={18} />
				<Text id={messageId} role="alert" variant="small" tone="red" style={styles.words}>
					{error}
				</Text>
			</Row>
		) : (
			Boolean(hint) && (
				<Text id={messageId} variant="caption" tone="muted">
					{hint}
				</Text>
			)
		)}
	</View>
);

const styles = StyleSheet.create({
	field: { gap: 6 },
	error: { alignItems: "flex-start" },
	words: { flex: 1 },
});
