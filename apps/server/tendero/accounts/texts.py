"""The text of the emails and the password pages."""

from tendero.accounts.models import Language

ENGLISH_AND_SPANISH_TEXTS = {
    "tagline": ("Run your store from your phone.", "Maneja tu tienda desde tu teléfono."),
    "greeting": ("Hi {name},", "Hola, {name}:"),
    "link_fallback": ("If the button does not work, open this link:", "Si el botón no funciona, abre este enlace:"),
    # Set-password email
    "set_password_subject": ("Your Tendero account is ready", "Tu cuenta de Tendero está lista"),
    "set_password_body": (
        "Choose a password, then sign in to the Tendero app as {email}.",
        "Elige una contraseña y luego inicia sesión en la app Tendero con {email}.",
    ),
    "set_password_action": ("Choose a password", "Elegir contraseña"),
    "set_password_note": (
        "The link works once and expires in {day_count} days. For a new one, tap “Forgot password?” in the app.",
        "El enlace sirve una sola vez y vence en {day_count} días. "
        "Para pedir otro, toca “¿Olvidaste tu contraseña?” en la app.",
    ),
    # Reset-password email
    "reset_password_subject": ("Reset your Tendero password", "Restablece tu contraseña de Tendero"),
    "reset_password_body": (
        "We received a request to reset the password for {email}.",
        "Recibimos una solicitud para restablecer la contraseña de {email}.",
    ),
    "reset_password_action": ("Choose a new password", "Elegir nueva contraseña"),
    "reset_password_note": (
        "The link works once and expires in {day_count} days. "
        "If you did not ask for it, ignore this email and your password stays the same.",
        "El enlace sirve una sola vez y vence en {day_count} días. "
        "Si no lo pediste, ignora este correo y tu contraseña seguirá igual.",
    ),
    # Welcome email
    "welcome_subject": ("Welcome to {business_name}", "Te damos la bienvenida a {business_name}"),
    "welcome_body": (
        "You are now on the team at {business_name}. Open the Tendero app and sign in as {email}.",
        "Ya eres parte del equipo de {business_name}. Abre la app Tendero e inicia sesión con {email}.",
    ),
    "invite_code": ("Invitation code", "Código de invitación"),
    "welcome_note": (
        "Customers enter this code in the customer app to order from your store.",
        "Los clientes escriben este código en la app para clientes para hacer pedidos en tu tienda.",
    ),
    # Pending-orders email
    "pending_orders_subject_one": ("1 order is waiting at {business_name}", "1 pedido en espera en {business_name}"),
    "pending_orders_subject_other": (
        "{order_count} orders are waiting at {business_name}",
        "{order_count} pedidos en espera en {business_name}",
    ),
    "pending_orders_body_one": (
        "This order is still pending. Open the Tendero app to handle it.",
        "Este pedido sigue pendiente. Abre la app Tendero para atenderlo.",
    ),
    "pending_orders_body_other": (
        "These orders are still pending. Open the Tendero app to handle them.",
        "Estos pedidos siguen pendientes. Abre la app Tendero para atenderlos.",
    ),
    "pending": ("Pending", "Pendiente"),
    "unlisted_orders": ("and {order_count} more", "y {order_count} más"),
    "pending_orders_note": (
        "To stop these emails, turn them off in your profile in the app.",
        "Para dejar de recibir estos correos, desactívalos en tu perfil de la app.",
    ),
    # Password pages
    "first_password_title": ("Choose a password", "Elige una contraseña"),
    "new_password_title": ("Choose a new password", "Elige una nueva contraseña"),
    "new_password": ("New password", "Nueva contraseña"),
    "repeated_password": ("Repeat the password", "Repite la contraseña"),
    "password_hint": ("At least 8 characters, and not only numbers.", "Al menos 8 caracteres, y no solo números."),
    "show_password": ("Show password", "Mostrar contraseña"),
    "save_password": ("Save password", "Guardar contraseña"),
    "required": ("Enter a password.", "Escribe una contraseña."),
    "max_length": ("This password is too long.", "Esta contraseña es demasiado larga."),
    "password_mismatch": ("The two passwords are different.", "Las dos contraseñas son distintas."),
    "password_too_short": ("Use at least 8 characters.", "Usa al menos 8 caracteres."),
    "password_too_common": ("This password is too easy to guess.", "Esta contraseña es muy fácil de adivinar."),
    "password_entirely_numeric": ("Use letters too, not only numbers.", "Usa también letras, no solo números."),
    "password_too_similar": (
        "This password is too similar to your email.",
        "Esta contraseña se parece demasiado a tu correo.",
    ),
    "password_invalid": ("Choose a different password.", "Elige otra contraseña."),
    "expired_title": ("This link has expired", "Este enlace venció"),
    "expired_body": (
        "It is too old or was already used. For a new one, open the Tendero app and tap “Forgot password?”",
        "Es muy antiguo o ya se usó. Para pedir otro, abre la app Tendero y toca “¿Olvidaste tu contraseña?”",
    ),
    "done_title": ("Password saved", "Contraseña guardada"),
    "done_body": (
        "Open the Tendero app and sign in with your new password.",
        "Abre la app Tendero e inicia sesión con tu nueva contraseña.",
    ),
}


def get_texts(language: str) -> dict[str, str]:
    is_spanish = language == Language.SPANISH
    return {key: spanish if is_spanish else english for key, (english, spanish) in ENGLISH_AND_SPANISH_TEXTS.items()}
