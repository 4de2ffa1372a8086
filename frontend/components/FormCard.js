import { StyleSheet } from "react-native";
import { radius, space } from "../theme";
import { Card } from "./Card";

export const FormCard = props => <Card style={styles.card} {...props} />;

const styles = StyleSheet.create({
	card: { gap: space.gutter, padding: 20, borderRadius: radius.form },
});
