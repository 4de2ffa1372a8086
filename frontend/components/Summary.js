import { StyleSheet, View } from "react-native";
import { IconBox } from "./IconBox";
import { Row } from "./Row";
import { Text } from "./Text";

/** An icon box beside a title and subtitle, with `children` below them and `end` on the right. */
export const Summary = ({ icon, tone, size = 44, title, subtitle, end, children }) => (
	<Row>
		<IconBox icon={icon} tone={tone} size={size} />
		<View style={styles.words}>
			<Text variant="row">{title}</Text>
			{Boolean(subtitle) && (
				<Text variant="small" tone="muted">
					{subtitle}
				</Text>
			)}
			{children}
		</View>
		{end}
	</Row>
);

const styles = StyleSheet.create({
	words: { flex: 1, gap: 2 },
});
