/** Why a command failed, in words that name the setting to look at. */
export const explain = error => {
	if (error.code === "EADDRINUSE") {
		return `Port ${error.port} is in use. Stop what is using it, or set PORT.`;
	}
	if (["listen", "getaddrinfo"].includes(error.syscall)) {
		return `Cannot listen at this HOST and PORT: ${error.message}`;
	}
	return error.message;
};
