export class LiveClassRegistry {}
