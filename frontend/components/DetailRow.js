import { StyleSheet } from "react-native";
import { Row } from "./Row";
import { Text } from "./Text";

/** One line of a receipt: a label on the left and its value on the right. */
export const DetailRow = ({ label, value }) => (
	<Row spread style={styles.row}>
		<Text tone="muted">{label}</Text>
		<Text variant="strong" style={styles.value}>
			{value}
		</Text>
	</Row>
);

const styles = StyleSheet.create({
	row: { alignItems: "flex-start" },
	value: { flex: 1, textAlign: "right" },
});
