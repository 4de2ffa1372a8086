// Sets the checkout up, then runs the roadside command with this script's arguments.
await import("./build.js");
await import("../cli/roadside.js");
