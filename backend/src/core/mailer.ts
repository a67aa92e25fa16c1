export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
}

export const consoleMailer: Mailer = {
  sendCode(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
    return Promise.resolve();
  },
};
