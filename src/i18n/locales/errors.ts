import type { ApiErrorCode } from '../../services/api/errors';
import { defineLocale } from '../defineLocale';

export const errors = defineLocale<Record<ApiErrorCode, string>>({
  ja: {
    network_error: 'サーバーに接続できません。インターネット接続を確認してください。',
    storage_error: 'この端末に保存できませんでした。空き容量を確認してください。',
    entry_expired: '30分以上送信できなかったため、送信を止めました。内容がまだ正しければ再送してください。',
    unknown_error: '問題が発生しました。もう一度お試しください。',

    required: '入力してください',
    too_long: '文字数が多すぎます',
    out_of_range: '入力できる範囲を超えています',
    invalid_value: '入力内容が正しくありません',
    invalid_email: 'メールアドレスの形式が正しくありません',
    not_found: '対象が見つかりません。削除された可能性があります。',
    conflict: 'ほかの変更と重なりました。もう一度お試しください。',
    request_too_large: 'データが大きすぎます。分けてお試しください。',
    rate_limited: '試行回数が多すぎます。しばらく待ってからお試しください。',
    service_unavailable: 'サーバーが一時的に利用できません。しばらく待ってからお試しください。',
    internal_error: 'サーバーで問題が発生しました。しばらく待ってからお試しください。',

    // Accounts
    unauthorized: 'もう一度ログインしてください。',
    invalid_credentials: 'メールアドレスまたはパスワードが違います。',
    wrong_password: 'パスワードが違います',
    password_too_short: '8文字以上で入力してください',
    password_too_long: '半角72文字（全角24文字）以内で入力してください',
    invalid_code: '確認コードが違うか、有効期限が切れています',
    email_taken: 'このメールアドレスは登録済みです',
    signup_disabled: 'アカウントの作成は管理者にご依頼ください。',

    // Schools
    school_not_set_up: '先に教室の設定をしてください。',
    school_exists: '教室はすでに設定されています。',
    wrong_pin: '暗証番号が違います',
    unknown_prefecture: '都道府県を一覧から選んでください',
    unknown_forecast_area: '予報地域を一覧から選んでください',

    // Students
    student_no_taken: 'この生徒番号はほかの生徒が使っています',
    duplicate_name: '同じ名前の生徒がいます。どちらにも生徒番号を付けてください。',

    // Points

    // Mail
    no_recipients: 'メールアドレスのある宛先を1件以上選んでください',
    built_in_template: '標準のテンプレートは、削除や種類の変更ができません',

    // Schedule
    end_before_start: '終了は開始と同じか、それより後にしてください',

    // Attendance
    duplicate_event: 'すでに記録されています',
    student_not_late: 'この生徒はすでに入室したか、現在は来る予定がありません。',
    time_in_future: '日時が未来になっています。端末の時計を確認してください。',

    // Datasets
    csv_empty: 'ファイルが空です。1行目に見出し、2行目からデータを入れてください。',
    csv_is_workbook:
      'Excelのブックは取り込めません。Excelの「名前を付けて保存」で、ファイルの種類を「CSV UTF-8」にして保存し直してください。',
    csv_encoding_unsupported:
      '文字を読み取れません。ファイルの種類を「CSV UTF-8」にして保存し直してください。',
    csv_malformed: '引用符（"）の対応が崩れているため、CSVとして読み取れません。',
    csv_too_wide: '列が多すぎる行があります。表をCSV形式で保存し直してください。',
    csv_column_missing: '必要な列が選ばれていません。',

    // Weather and news
    feed_unavailable: '最新の情報を取得できませんでした。',
  },
  en: {
    network_error: "Can't reach the server. Check the internet connection.",
    storage_error: "Couldn't save on this device. Check its free space.",
    entry_expired: 'It waited over 30 minutes, so it was held back. Resend it if it still applies.',
    unknown_error: 'Something went wrong. Try again.',

    required: 'Fill in this field',
    too_long: 'This is too long',
    out_of_range: 'This is outside the allowed range',
    invalid_value: "This value isn't valid",
    invalid_email: 'Enter a valid email address',
    not_found: 'This no longer exists. It may have been deleted.',
    conflict: 'This clashed with another change. Try again.',
    request_too_large: 'This is too large. Split it and try again.',
    rate_limited: 'Too many tries. Wait a while and try again.',
    service_unavailable: 'The server is unavailable right now. Try again shortly.',
    internal_error: 'The server ran into a problem. Try again shortly.',

    // Accounts
    unauthorized: 'Sign in again.',
    invalid_credentials: 'Wrong email or password.',
    wrong_password: 'Wrong password',
    password_too_short: 'Use at least 8 characters',
    password_too_long: 'Use at most 72 letters, or 24 Japanese characters',
    invalid_code: 'The code is wrong or has expired',
    email_taken: 'This email already has an account',
    signup_disabled: 'Ask your administrator to create an account.',

    // Schools
    school_not_set_up: 'Set up your school first.',
    school_exists: 'Your school is already set up.',
    wrong_pin: 'Wrong PIN',
    unknown_prefecture: 'Choose a prefecture from the list',
    unknown_forecast_area: 'Choose a forecast area from the list',

    // Students
    student_no_taken: 'Another student has this number',
    duplicate_name: 'Another student has this name. Give both a student number.',

    // Points

    // Mail
    no_recipients: 'Choose at least one recipient with an email address',
    built_in_template: 'A built-in template cannot be deleted or moved to another category',

    // Schedule
    end_before_start: 'End must be at or after start',

    // Attendance
    duplicate_event: 'Already recorded',
    student_not_late: "This student has arrived or isn't expected now.",
    time_in_future: "The time is in the future. Check the device's clock.",

    // Datasets
    csv_empty: 'The file is empty. Put the headings in the first row and the data below them.',
    csv_is_workbook:
      'This is an Excel workbook. In Excel, choose Save As and the file type "CSV UTF-8", then pick that file.',
    csv_encoding_unsupported: 'The text can\'t be read. Save the file again with the file type "CSV UTF-8".',
    csv_malformed: "The file can't be read as CSV, because a quotation mark is unmatched.",
    csv_too_wide: 'A row has too many columns. Save the table as CSV again.',
    csv_column_missing: 'A required column has not been chosen.',

    // Weather and news
    feed_unavailable: "The latest information couldn't be fetched.",
  },
});
