import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "./IconButton";
import { Input } from "./Input";

export const PasswordInput = ({ isNew, ...rest }) => {
	const { t } = useTranslation();
	const [shown, setShown] = useState(false);
	return (
		<Input
			icon="lock"
			secureTextEntry={!shown}
			autoCapitalize="none"
			autoCorrect={false}
			autoComplete={isNew ? "new-password" : "current-password"}
			end={
				<IconButton
					variant="bare"
					tone="muted"
					icon={shown ? "eyeOff" : "eye"}
					label={t(shown ? "common.hidePassword" : "common.showPassword")}
					onPress={() => setShown(!shown)}
				/>
			}
			{...rest}
		/>
	);
};
