export class StreamRegistry {}
