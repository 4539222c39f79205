import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** The fields that every response has. Protocol.swift lists the commands and the other fields. */
export interface DriverResponse {
  durationMs: number;
  messagesToPhone: string[];
  messagesToWatch: string[];
}

interface RequestContext {
  nowMs: number;
  timeZone: string;
  killAfter?: number;
}

/** The client of the CompanionDriver executable. */
export class SwiftDriver {
  private process = spawn('swift', ['run', '--quiet', '--configuration', 'release'], {
    cwd: `${__dirname}/CompanionDriver`,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  private responseLines = createInterface(this.process.stdout)[Symbol.asyncIterator]();

  async sendCommand(name: string, args: object, context: RequestContext): Promise<DriverResponse> {
    this.process.stdin.write(`${JSON.stringify({ command: { [name]: args }, ...context })}\n`);
    const { done, value } = await this.responseLines.next();
    if (done) throw new Error(`CompanionDriver exited during the command "${name}"`);
    return JSON.parse(value);
  }

  async stopProcess(): Promise<void> {
    this.process.stdin.end();
    if (this.process.exitCode === null) await once(this.process, 'exit');
  }
}
