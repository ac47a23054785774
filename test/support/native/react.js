// In development React takes a stack trace for each element, and Jest's are ten times as long.
Error.stackTraceLimit = 10;
// It also reads this clock for each component, and the preset's mock would record every call.
performance.now = Date.now;
